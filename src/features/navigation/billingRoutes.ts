export type BillingRoutes = {
  UnpaidInvoices: undefined;
  Invoice: {invoiceId: string};
  EditInvoice: {invoiceId?: string} | undefined;
  CopyInvoices: undefined;
  ExportInvoices: undefined;
  BillingSettings: undefined;
};
