import {round} from 'es-toolkit';
import {z} from 'zod';

import {defineMemberCall} from '../calls/call';
import {
  dateField,
  defineRequiredText,
  defineText,
  emptyObject,
  idField,
  monthField,
} from '../calls/fields';
import {PDF_CALL_OPTIONS, pdfInput, pdfOutput} from '../reports/calls';
import {LANGUAGES} from '../text/language';
import {INVOICE_STATUSES} from './invoice';
import {QUANTITY_DECIMALS} from './money';

export const MAX_INVOICE_LINES = 50;

/** In minor units. It bounds each price and total, so that their sums stay exact. */
export const MAX_AMOUNT = 100_000_000_000;

const MAX_QUANTITY = 10_000;
const MAX_INVOICES_PER_ISSUE = 2000;

export const invoiceLineSchema = z.object({
  label: defineRequiredText(200),
  qty: z
    .number()
    .positive()
    .max(MAX_QUANTITY)
    .refine(qty => round(qty, QUANTITY_DECIMALS) === qty, {error: 'quantityDecimals'}),
  unitPrice: z.int().min(-MAX_AMOUNT).max(MAX_AMOUNT),
});

export const saveInvoiceCall = defineMemberCall({
  name: 'saveInvoice',
  right: 'manageInvoices',
  input: z.object({
    invoiceId: idField.optional(),
    residentId: idField,
    month: monthField.optional(),
    dueDate: dateField,
    lines: z.array(invoiceLineSchema).min(1).max(MAX_INVOICE_LINES),
    status: z.enum(['draft', 'issued', 'paid']).default('draft'),
  }),
  output: z.object({invoiceId: idField}),
});

/** A draft has no number to account for, so setting it to `void` deletes it. */
export const setInvoiceStatusCall = defineMemberCall({
  name: 'setInvoiceStatus',
  right: 'manageInvoices',
  input: z.object({invoiceId: idField, status: z.enum(INVOICE_STATUSES)}),
  output: emptyObject,
});

/** Issues those of `invoiceIds` that are still drafts, numbered in the given order. */
export const issueInvoicesCall = defineMemberCall({
  name: 'issueInvoices',
  right: 'manageInvoices',
  isLongRunning: true,
  input: z.object({invoiceIds: z.array(idField).min(1).max(MAX_INVOICES_PER_ISSUE)}),
  output: emptyObject,
});

/** Drafts the invoices of `month` from those of the month before it. */
export const copyInvoicesCall = defineMemberCall({
  name: 'copyInvoices',
  right: 'manageInvoices',
  isLongRunning: true,
  input: z.object({
    month: monthField,
    dueDate: dateField,
    adjustsDayCounts: z.boolean().default(false),
  }),
  output: z.object({
    draftedCount: z.int(),
    /** Current residents who already have an invoice for `month`. */
    alreadyBilledNames: z.array(z.string()),
    /** Current residents with no invoice in either month. */
    unbilledNames: z.array(z.string()),
  }),
});

export const saveBillingSettingsCall = defineMemberCall({
  name: 'saveBillingSettings',
  right: 'manageInvoices',
  input: z.object({
    address: defineRequiredText(300),
    taxNumber: defineText(60),
    paymentInstructions: defineText(1000),
  }),
  output: emptyObject,
});

export const buildInvoicePdfCall = defineMemberCall({
  ...PDF_CALL_OPTIONS,
  name: 'buildInvoicePdf',
  right: 'readInvoices',
  input: pdfInput.extend({invoiceId: idField}),
  output: pdfOutput,
});

/** Exports the invoices issued from `fromDate` to `toDate`, both inclusive. */
export const exportInvoicesCall = defineMemberCall({
  name: 'exportInvoices',
  right: 'manageInvoices',
  isLongRunning: true,
  rateLimit: {callCount: 60, windowMinutes: 60},
  input: z
    .object({fromDate: dateField, toDate: dateField, language: z.enum(LANGUAGES)})
    .refine(range => range.fromDate <= range.toDate, {error: 'endBeforeStart', path: ['toDate']}),
  output: z.object({csvBase64: z.string()}),
});
