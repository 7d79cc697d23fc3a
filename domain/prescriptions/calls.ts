import {z} from 'zod';

import {defineMemberCall} from '../calls/call';
import {
  dateField,
  defineRequiredText,
  defineText,
  emptyObject,
  idField,
  MAX_REASON_LENGTH,
  nameField,
  timeField,
} from '../calls/fields';
import {SLOTS} from '../facility/slots';

const MAX_AMOUNT_LENGTH = 60;
const MAX_CUSTOM_TIMES = 12;
const MAX_INTERVAL_DAYS = 366;
const MAX_DOSE_COUNT = 999;

const orderSchema = z
  .object({
    prescriptionId: idField.optional(),
    version: z.int().min(0).optional(),
    residentId: idField,
    drug: nameField,
    strength: defineText(MAX_AMOUNT_LENGTH),
    dose: defineRequiredText(MAX_AMOUNT_LENGTH),
    route: defineRequiredText(MAX_AMOUNT_LENGTH),
    instructions: defineText(MAX_REASON_LENGTH).default(''),
    slots: z.array(z.enum([...SLOTS, 'custom'])).max(SLOTS.length + 1),
    customTimes: z.array(timeField).max(MAX_CUSTOM_TIMES).default([]),
    startDate: dateField,
    endDate: dateField.nullable().default(null),
    weekdays: z.array(z.int().min(1).max(7)).min(1).max(7).nullable().default(null),
    everyDays: z.int().min(1).max(MAX_INTERVAL_DAYS).nullable().default(null),
    doseCount: z.int().min(1).max(MAX_DOSE_COUNT).nullable().default(null),
    firstDoseNow: z.boolean().default(false),
    prn: z.boolean().default(false),
  })
  .refine(
    order =>
      order.prn || order.customTimes.length > 0 || order.slots.some(slot => slot !== 'custom'),
    {error: 'required', path: ['slots']},
  )
  .refine(order => order.endDate === null || order.endDate >= order.startDate, {
    error: 'endBeforeStart',
    path: ['endDate'],
  })
  .refine(order => order.weekdays === null || order.everyDays === null, {
    error: 'invalid',
    path: ['everyDays'],
  });

export const savePrescriptionCall = defineMemberCall({
  name: 'savePrescription',
  right: 'prescribe',
  input: orderSchema,
  output: z.object({prescriptionId: idField, version: z.int()}),
});

export const stopPrescriptionCall = defineMemberCall({
  name: 'stopPrescription',
  right: 'prescribe',
  input: z.object({prescriptionId: idField, reason: defineText(MAX_REASON_LENGTH).optional()}),
  output: emptyObject,
});
