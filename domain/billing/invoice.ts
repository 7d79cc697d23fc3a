import {sumBy} from 'es-toolkit';

import type {Currency} from '../facility/currencies';
import {defineCollection, type FacilityDocument} from '../store/collection';
import {addDays, type LocalDate} from '../time/localDate';
import type {LocalMonth} from '../time/localMonth';
import {getLocalDate} from '../time/zone';
import {multiplyAmount} from './money';

/** The statuses of an invoice that has a number. Family members read only these. */
export const NUMBERED_STATUSES = ['issued', 'paid', 'void'] as const;

export const INVOICE_STATUSES = ['draft', ...NUMBERED_STATUSES] as const;

export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

export type InvoiceDisplayStatus = InvoiceStatus | 'overdue';

/** `unitPrice` is in minor units, and negative for a deduction. */
export type InvoiceLine = {label: string; qty: number; unitPrice: number};

export type InvoiceIssuer = {name: string; address: string; taxNumber: string};

export type InvoiceStatusChange = {status: InvoiceStatus; at: Date; memberName: string};

export type Invoice = FacilityDocument & {
  residentId: string;
  residentName: string;
  /** Null for a draft. */
  number: string | null;
  /** The month that is billed. */
  month: LocalMonth;
  lines: InvoiceLine[];
  /** In minor units of `currency`. */
  total: number;
  currency: Currency;
  dueDate: LocalDate;
  status: InvoiceStatus;
  issuedOn: LocalDate | null;
  /** The home's details at issue. Null for a draft, or if none had been entered by then. */
  issuer: InvoiceIssuer | null;
  history: InvoiceStatusChange[];
};

export const getInvoiceLabel = ({number, residentName}: Invoice): string =>
  number ? `${number} · ${residentName}` : residentName;

export const INVOICES = defineCollection<Invoice>('invoices', {
  fields: ['number', 'status', 'month', 'dueDate', 'lines', 'total'],
  getLabel: getInvoiceLabel,
});

const DEFAULT_PAYMENT_DAYS = 14;

const NEXT_STATUSES: Record<InvoiceStatus, readonly InvoiceStatus[]> = {
  draft: ['issued', 'paid', 'void'],
  issued: ['paid', 'void'],
  paid: ['issued'],
  void: [],
};

export const canChangeStatus = (from: InvoiceStatus, to: InvoiceStatus): boolean =>
  NEXT_STATUSES[from].includes(to);

export const calculateLineTotal = ({qty, unitPrice}: Omit<InvoiceLine, 'label'>): number =>
  multiplyAmount(unitPrice, qty);

export const calculateTotal = (lines: Omit<InvoiceLine, 'label'>[]): number =>
  sumBy(lines, calculateLineTotal);

export const getDefaultDueDate = (today: LocalDate): LocalDate =>
  addDays(today, DEFAULT_PAYMENT_DAYS);

export const formatInvoiceNumber = (year: string, sequenceNumber: number): string =>
  `${year}-${String(sequenceNumber).padStart(4, '0')}`;

/** An issued invoice is overdue from the day after its due date. */
export const getInvoiceDisplayStatus = (
  {status, dueDate}: Pick<Invoice, 'status' | 'dueDate'>,
  today: LocalDate,
): InvoiceDisplayStatus => (status === 'issued' && dueDate < today ? 'overdue' : status);

/** Returns the day on which a paid invoice was marked as paid. */
export const getPaymentDate = ({history}: Invoice, timezone: string): LocalDate | null => {
  const lastChange = history.at(-1);
  return lastChange?.status === 'paid' ? getLocalDate(lastChange.at, timezone) : null;
};
