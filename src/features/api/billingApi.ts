import {BILLING_SETTINGS, type BillingSettings} from '../../../domain/billing/billingSettings';
import {
  BILLING_SUMMARIES,
  type BillingSummary,
  buildEmptySummary,
} from '../../../domain/billing/billingSummary';
import {type Invoice, INVOICES} from '../../../domain/billing/invoice';
import {getInvoiceCriteria, type InvoiceFilter} from '../../../domain/billing/invoiceFilter';
import {queryInvoices, queryResidentInvoices} from '../../../domain/billing/queries';
import {useMember, useToday} from '../session/useSession';
import {
  type LiveData,
  type LivePages,
  useLiveDocument,
  useLivePages,
  useLiveQuery,
} from './live/useLive';

export const useInvoices = (filter: InvoiceFilter, residentId?: string): LivePages<Invoice> => {
  const criteria = {facilityId: useMember().facilityId, ...getInvoiceCriteria(filter, useToday())};
  return useLivePages(
    residentId ? queryResidentInvoices({...criteria, residentId}) : queryInvoices(criteria),
  );
};

/** Every draft, unpaged, so that "Issue all" can state their number and total. */
export const useDraftInvoices = (): LiveData<Invoice[]> =>
  useLiveQuery(
    queryInvoices({facilityId: useMember().facilityId, ...getInvoiceCriteria('draft', useToday())}),
  );

export const useInvoice = (invoiceId: string | null): LiveData<Invoice | null> =>
  useLiveDocument(INVOICES, invoiceId);

export const useBillingSummary = (): LiveData<BillingSummary> => {
  const {facilityId} = useMember();
  const summary = useLiveDocument(BILLING_SUMMARIES, facilityId);
  return {...summary, data: summary.data === null ? buildEmptySummary(facilityId) : summary.data};
};

export const useBillingSettings = (): LiveData<BillingSettings | null> =>
  useLiveDocument(BILLING_SETTINGS, useMember().facilityId);
