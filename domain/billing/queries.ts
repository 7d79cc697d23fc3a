import type {FacilityScope, Query, ResidentScope} from '../store/query';
import type {LocalDate} from '../time/localDate';
import type {LocalMonth} from '../time/localMonth';
import {type Invoice, INVOICES} from './invoice';
import type {InvoiceCriteria} from './invoiceFilter';

export const queryInvoices = ({
  facilityId,
  statuses,
  dueBefore,
}: FacilityScope & InvoiceCriteria): Query<Invoice> => ({
  collection: INVOICES,
  filters: [
    ['facilityId', '==', facilityId],
    ['status', 'in', statuses],
    ['dueDate', '<', dueBefore],
  ],
  orderBy: [
    ['dueDate', 'desc'],
    ['residentName', 'asc'],
  ],
});

export const queryResidentInvoices = (scope: ResidentScope & InvoiceCriteria): Query<Invoice> => {
  const query = queryInvoices(scope);
  return {...query, filters: [...query.filters, ['residentId', '==', scope.residentId]]};
};

export const queryMonthInvoices = ({
  facilityId,
  month,
}: FacilityScope & {month: LocalMonth}): Query<Invoice> => ({
  collection: INVOICES,
  filters: [
    ['facilityId', '==', facilityId],
    ['month', '==', month],
  ],
});

export const queryInvoicesIssuedBetween = ({
  facilityId,
  fromDate,
  toDate,
}: FacilityScope & {fromDate: LocalDate; toDate: LocalDate}): Query<Invoice> => ({
  collection: INVOICES,
  filters: [
    ['facilityId', '==', facilityId],
    ['issuedOn', '>=', fromDate],
    ['issuedOn', '<=', toDate],
  ],
  orderBy: [
    ['issuedOn', 'asc'],
    ['number', 'asc'],
  ],
});
