type OrderDetails = {prescriptionId: string; medicineName: string};

/** Alerts about an order as a whole: its safety checks, PRN limits and controlled stock. */
export type OrderAlertContent =
  | {kind: 'allergyConflict'; details: OrderDetails & {allergy: string}}
  | {
      kind: 'prnLimit' | 'prnAfterStop' | 'prnVersionMismatch' | 'unwitnessed';
      details: OrderDetails & {at: Date};
    }
  | {kind: 'stockMismatch'; details: OrderDetails & {counted: number; balance: number}}
  | {kind: 'lowStock'; details: OrderDetails & {balance: number}};
