import type {LocalDate} from '../time/localDate';
import {INVOICE_STATUSES, type InvoiceStatus, NUMBERED_STATUSES} from './invoice';

export const INVOICE_FILTERS = ['all', 'issued', 'overdue', 'draft', 'paid', 'void'] as const;

/** `numbered` is the list that family members see. */
export type InvoiceFilter = (typeof INVOICE_FILTERS)[number] | 'numbered';

export type InvoiceCriteria = {statuses: readonly InvoiceStatus[]; dueBefore: LocalDate};

const MAX_DATE: LocalDate = '9999-12-31';

export const getInvoiceCriteria = (filter: InvoiceFilter, today: LocalDate): InvoiceCriteria => {
  switch (filter) {
    case 'all':
      return {statuses: INVOICE_STATUSES, dueBefore: MAX_DATE};
    case 'numbered':
      return {statuses: NUMBERED_STATUSES, dueBefore: MAX_DATE};
    case 'overdue':
      return {statuses: ['issued'], dueBefore: today};
    default:
      return {statuses: [filter], dueBefore: MAX_DATE};
  }
};
