import {defineCollection, type FacilityDocument} from '../store/collection';
import {HOUR_MS} from '../time/duration';

export const WITNESS_TIMEOUT_MS = HOUR_MS;
export const LOW_STOCK_DAYS = 7;

export const MANUAL_MOVEMENTS = ['delivery', 'disposal', 'count'] as const;

export type ManualMovement = (typeof MANUAL_MOVEMENTS)[number];

/** A `reversal` returns the units of a dose that was recorded as given by mistake. */
export type StockMovement = ManualMovement | 'dose' | 'reversal';

/** One line of a controlled order's register. Its id is the client id of the entry behind it. */
export type StockEntry = FacilityDocument & {
  residentId: string;
  residentName: string;
  prescriptionId: string;
  medicineName: string;
  movement: StockMovement;
  /** Never negative. For a count, the units that were found. */
  quantity: number;
  note: string | null;
  at: Date;
  receivedAt: Date;
  memberId: string;
  memberName: string;
  firstRecordedBy: string | null;
  firstRecordedByName: string | null;
  witnessId: string | null;
  witnessName: string | null;
  witnessedAt: Date | null;
  /** When the scheduled job raises an alert. Null once witnessed or alerted. */
  witnessDueAt: Date | null;
};

/** The running balance, under the prescription's id. */
export type StockBalance = FacilityDocument & {
  prescriptionId: string;
  balance: number;
  isLow: boolean;
};

export const STOCK_ENTRIES = defineCollection<StockEntry>('stockEntries', {
  fields: ['movement', 'quantity', 'note', 'witnessName'],
  contextFields: ['movement', 'quantity'],
  getLabel: entry => entry.medicineName,
});

export const STOCK_BALANCES = defineCollection<StockBalance>('stockBalances');

// A count checks the balance and never changes it, so a loss cannot be counted away.
const SIGN_BY_MOVEMENT: Record<StockMovement, number> = {
  delivery: 1,
  reversal: 1,
  dose: -1,
  disposal: -1,
  count: 0,
};

const QUANTITY_PRECISION = 1000;

export const roundQuantity = (quantity: number): number =>
  Math.round(quantity * QUANTITY_PRECISION) / QUANTITY_PRECISION;

export const applyMovement = (
  balance: number,
  {movement, quantity}: Pick<StockEntry, 'movement' | 'quantity'>,
): number => roundQuantity(balance + SIGN_BY_MOVEMENT[movement] * quantity);

const revertMovement = (balance: number, entry: StockEntry): number =>
  applyMovement(balance, {...entry, quantity: -entry.quantity});

export type RegisterLine = StockEntry & {balanceAfter: number};

/** Works back from the current balance through the entries, which must be newest first. */
export const buildRegisterLines = (
  entries: StockEntry[],
  currentBalance: number,
): RegisterLine[] => {
  let balance = currentBalance;
  return entries.map(entry => {
    const line = {...entry, balanceAfter: balance};
    balance = revertMovement(balance, entry);
    return line;
  });
};

export const isCountMismatch = (line: RegisterLine): boolean =>
  line.movement === 'count' && line.quantity !== line.balanceAfter;

export const canWitness = (entry: StockEntry, memberId: string): boolean =>
  entry.memberId !== memberId && entry.firstRecordedBy !== memberId;
