import {z} from 'zod';

import {defineText, idField, MAX_REASON_LENGTH} from '../calls/fields';
import {baseEntrySchema} from '../entries/entry';
import {listAmountReadings} from '../prescriptions/amounts';
import {parseNumber} from '../text/numbers';
import {MANUAL_MOVEMENTS} from './stock';

const MAX_QUANTITY = 100_000;

const quantityField = z.number().min(0).max(MAX_QUANTITY);
const noteField = defineText(MAX_REASON_LENGTH);

export const stockEntrySchema = baseEntrySchema.extend({
  kind: z.literal('stock'),
  prescriptionId: idField,
  movement: z.enum(MANUAL_MOVEMENTS),
  quantity: quantityField,
  note: noteField.optional(),
});

export const witnessEntrySchema = baseEntrySchema.extend({
  kind: z.literal('witness'),
  stockEntryId: z.guid(),
});

export type StockEntryInput = z.input<typeof stockEntrySchema | typeof witnessEntrySchema>;

export const stockFormSchema = z.object({
  quantity: z
    .string()
    .trim()
    .min(1)
    .refine(text => listAmountReadings(text).length === 0, {error: 'ambiguousQuantity'})
    .transform(text => parseNumber(text) ?? NaN)
    .pipe(quantityField),
  note: noteField,
});
