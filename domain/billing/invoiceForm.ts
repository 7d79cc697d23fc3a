import {z} from 'zod';

import {type Currency, CURRENCY_DECIMALS} from '../facility/currencies';
import type {Language} from '../text/language';
import {normalizeDigits, parseNumber} from '../text/numbers';
import {invoiceLineSchema, saveInvoiceCall} from './calls';
import type {Invoice} from './invoice';
import {convertToMinorUnits, formatPlainAmount, formatQuantity} from './money';

/** A space or an Arabic thousands separator between digit groups, as in `2 450`. */
const GROUP_SEPARATOR = /(\d)[\s٬](?=\d{3}(?!\d))/g;

/** `1,000` and `1.000` mean one to some readers and a thousand to others. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]000$/;

const countDecimals = (text: string): number => text.split(/[.,]/)[1]?.length ?? 0;

const numberTextField = z
  .string()
  .trim()
  .min(1)
  .transform(text => normalizeDigits(text).replace(GROUP_SEPARATOR, '$1'))
  .refine(text => parseNumber(text) !== null, {error: 'amountFormat'});

/** Parses a line's quantity and price as typed. The price comes out in minor units. */
export const defineLineAmountsSchema = (currency: Currency) =>
  z.object({
    qty: numberTextField
      .refine(text => !AMBIGUOUS_NUMBER.test(text), {error: 'amountFormat'})
      .transform(parseNumber)
      .pipe(invoiceLineSchema.shape.qty),
    unitPrice: numberTextField
      .refine(text => countDecimals(text) <= CURRENCY_DECIMALS[currency], {error: 'priceDecimals'})
      .transform(parseNumber)
      .pipe(z.number())
      .transform(price => convertToMinorUnits(price, currency))
      .pipe(invoiceLineSchema.shape.unitPrice),
  });

/** Converts the invoice form's values to the input of `saveInvoice`. */
export const defineInvoiceFormSchema = (currency: Currency) =>
  saveInvoiceCall.input.extend({
    lines: z.array(
      defineLineAmountsSchema(currency).extend({label: invoiceLineSchema.shape.label}),
    ),
  });

export type InvoiceFormValues = z.input<ReturnType<typeof defineInvoiceFormSchema>>;

export const getFormValues = (draft: Invoice, language: Language): InvoiceFormValues => ({
  invoiceId: draft.id,
  residentId: draft.residentId,
  month: draft.month,
  dueDate: draft.dueDate,
  status: 'draft',
  lines: draft.lines.map(({label, qty, unitPrice}) => ({
    label,
    qty: formatQuantity(qty, language),
    unitPrice: formatPlainAmount(unitPrice, draft.currency, language),
  })),
});
