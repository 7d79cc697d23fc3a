import {z} from 'zod';

import {defineMemberCall} from '../calls/call';
import {defineText, emptyObject, idField, MAX_REASON_LENGTH} from '../calls/fields';
import {orderInputSchema} from './orderInput';

export const savePrescriptionCall = defineMemberCall({
  name: 'savePrescription',
  right: 'prescribe',
  input: orderInputSchema,
  output: z.object({
    prescriptionId: idField,
    version: z.int(),
    firstDoseDate: z.string().nullable(),
  }),
});

export const stopPrescriptionCall = defineMemberCall({
  name: 'stopPrescription',
  right: 'prescribe',
  input: z.object({prescriptionId: idField, reason: defineText(MAX_REASON_LENGTH).optional()}),
  output: emptyObject,
});
