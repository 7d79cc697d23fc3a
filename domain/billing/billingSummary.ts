import type {Currency} from '../facility/currencies';
import {defineCollection, type FacilityDocument} from '../store/collection';
import type {Invoice, InvoiceStatus} from './invoice';

/** The totals of a facility's issued, unpaid invoices. The document id is the facility id. */
export type BillingSummary = FacilityDocument & {
  unpaidCount: number;
  outstandingByCurrency: Partial<Record<Currency, number>>;
};

export const BILLING_SUMMARIES = defineCollection<BillingSummary>('billingSummaries');

export const buildEmptySummary = (facilityId: string): BillingSummary => ({
  id: facilityId,
  facilityId,
  unpaidCount: 0,
  outstandingByCurrency: {},
});

/** Returns `summary` as it is once `invoice` has moved to `newStatus`. */
export const applyStatusChange = (
  summary: BillingSummary,
  {status, currency, total}: Pick<Invoice, 'status' | 'currency' | 'total'>,
  newStatus: InvoiceStatus,
): BillingSummary => {
  const countChange = Number(newStatus === 'issued') - Number(status === 'issued');
  const outstanding = (summary.outstandingByCurrency[currency] ?? 0) + countChange * total;
  return {
    ...summary,
    unpaidCount: summary.unpaidCount + countChange,
    outstandingByCurrency: {...summary.outstandingByCurrency, [currency]: outstanding},
  };
};
