import {z} from 'zod';

import {type Slot, SLOTS} from '../facility/slots';
import {parseNumber} from '../text/numbers';
import type {LocalDate, LocalTime} from '../time/localDate';
import {type OrderInput, orderInputSchema} from './orderInput';
import {type Medicine, pickMedicine, type Prescription} from './prescription';

export const FREQUENCIES = ['daily', 'weekdays', 'everyDays', 'once', 'prn'] as const;
export const DURATIONS = ['ongoing', 'endDate', 'doseCount'] as const;

export type Frequency = (typeof FREQUENCIES)[number];

/** The prescribing form as typed. It keeps the values of choices that are not selected. */
export type OrderFormValues = Medicine &
  Pick<OrderInput, 'residentId' | 'prescriptionId' | 'version'> & {
    confirmedAmounts: string[];
    isControlled: boolean;
    unitsPerDose: string;
    frequency: Frequency;
    slots: Slot[];
    customTimes: LocalTime[];
    weekdays: number[];
    everyDays: string;
    firstDoseNow: boolean;
    startDate: LocalDate;
    duration: (typeof DURATIONS)[number];
    endDate: LocalDate;
    doseCount: string;
    indication: string;
    minIntervalHours: string;
    maxPerDay: string;
    overrideReason: string;
  };

export const getFrequency = (
  order: Pick<Prescription, 'prn' | 'doseCount' | 'weekdays' | 'everyDays'>,
): Frequency => {
  if (order.prn) {
    return 'prn';
  }
  if (order.doseCount === 1) {
    return 'once';
  }
  if (order.weekdays) {
    return 'weekdays';
  }
  return (order.everyDays ?? 1) > 1 ? 'everyDays' : 'daily';
};

export const buildEmptyOrderForm = (residentId: string, today: LocalDate): OrderFormValues => ({
  residentId,
  drug: '',
  strength: '',
  dose: '',
  route: 'oral',
  instructions: '',
  confirmedAmounts: [],
  isControlled: false,
  unitsPerDose: '',
  frequency: 'daily',
  slots: [],
  customTimes: [],
  weekdays: [],
  everyDays: '',
  firstDoseNow: false,
  startDate: today,
  duration: 'ongoing',
  endDate: '',
  doseCount: '',
  indication: '',
  minIntervalHours: '',
  maxPerDay: '',
  overrideReason: '',
});

const formatOptionalNumber = (value: number | null): string => String(value ?? '');

export const buildOrderForm = (order: Prescription): OrderFormValues => ({
  ...buildEmptyOrderForm(order.residentId, order.startDate),
  ...pickMedicine(order),
  prescriptionId: order.id,
  version: order.version,
  confirmedAmounts: [order.strength, order.dose],
  isControlled: order.unitsPerDose !== null,
  unitsPerDose: formatOptionalNumber(order.unitsPerDose),
  frequency: getFrequency(order),
  slots: SLOTS.filter(slot => order.slots.includes(slot)),
  customTimes: order.customTimes,
  weekdays: order.weekdays ?? [],
  everyDays: formatOptionalNumber(order.everyDays),
  duration: (order.doseCount && 'doseCount') || (order.endDate && 'endDate') || 'ongoing',
  endDate: order.endDate ?? '',
  doseCount: formatOptionalNumber(order.doseCount),
  indication: order.indication,
  minIntervalHours: formatOptionalNumber(order.minIntervalHours),
  maxPerDay: formatOptionalNumber(order.maxPerDay),
});

/** Returns null for a field that does not apply, and NaN, which no schema accepts, for bad text. */
const readNumberIf = (isApplicable: boolean, text: string): number | null =>
  isApplicable ? (parseNumber(text) ?? NaN) : null;

export const convertOrderForm = (values: OrderFormValues): OrderInput => {
  const {frequency, duration, isControlled, ...fields} = values;
  const prn = frequency === 'prn';
  const isOnce = frequency === 'once';
  const firstDoseNow = values.firstDoseNow && !prn;
  // A single dose given now has no time of day, but every scheduled order names one.
  const slots: Slot[] = isOnce && firstDoseNow ? ['morning'] : values.slots;
  const customTimes = prn || (isOnce && firstDoseNow) ? [] : values.customTimes;

  return {
    ...fields,
    prn,
    firstDoseNow,
    slots: prn ? [] : [...slots, ...(customTimes.length > 0 ? ['custom' as const] : [])],
    customTimes,
    weekdays: frequency === 'weekdays' ? values.weekdays : null,
    everyDays: readNumberIf(frequency === 'everyDays', values.everyDays),
    endDate: duration === 'endDate' && !isOnce ? values.endDate : null,
    doseCount: isOnce ? 1 : readNumberIf(duration === 'doseCount' && !prn, values.doseCount),
    indication: prn ? values.indication : '',
    minIntervalHours: readNumberIf(prn, values.minIntervalHours),
    maxPerDay: readNumberIf(prn, values.maxPerDay),
    unitsPerDose: readNumberIf(isControlled, values.unitsPerDose),
  };
};

/** Validates the form with the call's own schema, whose fields have the same names. */
export const orderFormSchema = z.custom<OrderFormValues>().superRefine((values, refinement) => {
  const issues = orderInputSchema.safeParse(convertOrderForm(values)).error?.issues ?? [];
  for (const {path, message} of issues) {
    const field = path[0] as keyof OrderFormValues;
    refinement.addIssue({
      code: 'custom',
      path: [field],
      message: values[field] === '' ? 'required' : message,
    });
  }
  if (values.frequency === 'prn' && values.indication.trim() === '') {
    refinement.addIssue({code: 'custom', path: ['indication'], message: 'required'});
  }
});
