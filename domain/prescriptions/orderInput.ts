import {z} from 'zod';

import {
  dateField,
  defineRequiredText,
  defineText,
  idField,
  MAX_NAME_LENGTH,
  MAX_REASON_LENGTH,
  nameField,
  timeField,
} from '../calls/fields';
import {SLOTS} from '../facility/slots';
import {floorInstant, MINUTE_MS} from '../time/duration';
import {listAmountReadings, normalizeAmount} from './amounts';
import {MAX_PRN_INTERVAL_HOURS, type Order, type Prescription} from './prescription';

const MAX_AMOUNT_LENGTH = 60;
const MAX_CUSTOM_TIMES = 12;
const MAX_INTERVAL_DAYS = 366;
const MAX_DOSE_COUNT = 999;
const MAX_PRN_DOSES_PER_DAY = 48;
const MAX_UNITS_PER_DOSE = 1000;

export const AMOUNT_FIELDS = ['strength', 'dose'] as const;

const orderFieldsSchema = z.object({
  prescriptionId: idField.optional(),
  version: z.int().min(0).optional(),
  residentId: idField,
  drug: nameField,
  strength: defineText(MAX_AMOUNT_LENGTH).overwrite(normalizeAmount),
  dose: defineRequiredText(MAX_AMOUNT_LENGTH).overwrite(normalizeAmount),
  /** Amounts such as `1.125 mg` that the doctor has confirmed to be decimals. */
  confirmedAmounts: z.array(defineText(MAX_AMOUNT_LENGTH)).max(AMOUNT_FIELDS.length).default([]),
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
  indication: defineText(MAX_NAME_LENGTH).default(''),
  minIntervalHours: z.number().positive().max(MAX_PRN_INTERVAL_HOURS).nullable().default(null),
  maxPerDay: z.int().min(1).max(MAX_PRN_DOSES_PER_DAY).nullable().default(null),
  unitsPerDose: z.number().positive().max(MAX_UNITS_PER_DOSE).nullable().default(null),
  overrideReason: defineText(MAX_REASON_LENGTH).default(''),
});

export const orderInputSchema = orderFieldsSchema.superRefine((order, refinement) => {
  if (
    !order.prn &&
    order.customTimes.length === 0 &&
    order.slots.every(slot => slot === 'custom')
  ) {
    refinement.addIssue({code: 'custom', message: 'timeRequired', path: ['slots']});
  }
  if (order.endDate !== null && order.endDate < order.startDate) {
    refinement.addIssue({code: 'custom', message: 'endBeforeStart', path: ['endDate']});
  }
  if (order.weekdays !== null && order.everyDays !== null) {
    refinement.addIssue({code: 'custom', message: 'invalid', path: ['everyDays']});
  }
  if (order.firstDoseNow && (order.prn || order.prescriptionId !== undefined)) {
    refinement.addIssue({code: 'custom', message: 'invalid', path: ['firstDoseNow']});
  }
  for (const field of AMOUNT_FIELDS) {
    if (
      listAmountReadings(order[field]).length > 0 &&
      !order.confirmedAmounts.includes(order[field])
    ) {
      refinement.addIssue({code: 'custom', message: 'ambiguousAmount', path: [field]});
    }
  }
});

export type OrderInput = z.input<typeof orderInputSchema>;

/** Separates what is ordered from the fields that only steer the call. */
export const buildOrder = (
  input: z.output<typeof orderInputSchema>,
  current: Prescription | null,
  now: Date,
): Order => {
  const {prescriptionId, version, firstDoseNow, confirmedAmounts, overrideReason, ...order} = input;
  return {
    ...order,
    firstDoseAt: firstDoseNow ? floorInstant(now, MINUTE_MS) : (current?.firstDoseAt ?? null),
  };
};
