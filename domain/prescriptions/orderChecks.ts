import {maxBy} from 'es-toolkit';

import type {FacilityTimes} from '../facility/facility';
import {WEEKLY_FROM_MILLIGRAMS} from '../medicines/ingredients';
import {conflictsWithAllergy, identifySubstance, shareIngredient} from '../medicines/lookup';
import {DAY_MS, getElapsedMs, HOUR_MS} from '../time/duration';
import {countDaysBetween} from '../time/localDate';
import {
  formatMedicineName,
  hasCourseEnded,
  type Order,
  type OrderWarning,
  type Prescription,
} from './prescription';
import {getShortestIntervalMs, type Occurrence} from './regimen';

const MIN_INTERVAL_FRACTION = 0.75;
const WEEK_DAYS = 7;

export type GivenDose = {prescriptionId: string; at: Date};

export type OrderCheckInput = {
  order: Order;
  /** Null for a new order. */
  prescriptionId: string | null;
  /** The order's planned doses, in order. */
  occurrences: Occurrence[];
  allergies: string[];
  /** From listRelatedOrders. */
  relatedOrders: Prescription[];
  /** The last given dose of each related order. */
  givenDoses: GivenDose[];
  facility: FacilityTimes;
  now: Date;
};

/** Selects a resident's orders, stopped ones included, that share an ingredient with `drug`. */
export const listRelatedOrders = (drug: string, prescriptions: Prescription[]): Prescription[] =>
  prescriptions.filter(prescription => shareIngredient(drug, prescription.drug));

export const checkAllergies = (drug: string, allergies: string[]): OrderWarning[] =>
  allergies
    .filter(allergy => conflictsWithAllergy(drug, allergy))
    .map(allergy => ({kind: 'allergy', allergy}));

const checkDuplicates = ({
  relatedOrders,
  prescriptionId,
  facility,
  now,
}: OrderCheckInput): OrderWarning[] =>
  relatedOrders
    .filter(
      other =>
        other.id !== prescriptionId &&
        other.status === 'active' &&
        !hasCourseEnded(other, now, facility.timezone),
    )
    .map(other => ({kind: 'duplicate', medicineName: formatMedicineName(other)}));

/** An order that states no strength is treated as the weekly one. */
const isWeeklyOnly = (order: Order): boolean => {
  const amounts = `${order.drug} ${order.strength}`.match(/\d+(\.\d+)?/g)?.map(Number) ?? [
    Infinity,
  ];
  const doseAmount = Number.parseFloat(order.dose) || 0;
  const milligrams = Math.max(...amounts, doseAmount);
  return identifySubstance(order.drug).ingredientKeys.some(key => {
    const threshold = WEEKLY_FROM_MILLIGRAMS[key];
    return threshold !== undefined && milligrams >= threshold;
  });
};

const getExpectedIntervalMs = (order: Order, {slotTimes}: FacilityTimes): number => {
  const orderedMs = order.prn
    ? (order.minIntervalHours ?? 0) * HOUR_MS
    : getShortestIntervalMs(order, slotTimes);
  return isWeeklyOnly(order) ? Math.max(orderedMs, WEEK_DAYS * DAY_MS) : orderedMs;
};

/** `gapMs` runs from the ingredient's last given dose to the first dose of `order`. */
export const isTooSoon = (order: Order, gapMs: number, facility: FacilityTimes): boolean =>
  gapMs < getExpectedIntervalMs(order, facility) * MIN_INTERVAL_FRACTION;

const checkLastDose = ({
  order,
  prescriptionId,
  occurrences,
  relatedOrders,
  givenDoses,
  facility,
  now,
}: OrderCheckInput): OrderWarning[] => {
  // A PRN order's own doses are checked against its limits each time it is given.
  const remainsPrn = order.prn && relatedOrders.some(({id, prn}) => id === prescriptionId && prn);
  const relevantDoses = remainsPrn
    ? givenDoses.filter(dose => dose.prescriptionId !== prescriptionId)
    : givenDoses;
  const lastGivenAt = maxBy(relevantDoses, dose => dose.at.getTime())?.at;
  const firstDoseAt = order.prn ? now : occurrences[0]?.scheduledAt;
  if (!lastGivenAt || !firstDoseAt) {
    return [];
  }
  const gapMs = getElapsedMs(lastGivenAt, firstDoseAt);
  return isTooSoon(order, gapMs, facility) ? [{kind: 'tooSoon', lastGivenAt}] : [];
};

const isMoreOftenThanWeekly = ({order, occurrences, facility}: OrderCheckInput): boolean => {
  if (order.prn) {
    return true;
  }
  const [first, second] = occurrences;
  // A "first dose now" can put the first two doses closer together than the regimen does.
  if (first && second && countDaysBetween(first.localDate, second.localDate) < WEEK_DAYS) {
    return true;
  }
  return (
    order.doseCount !== 1 && getShortestIntervalMs(order, facility.slotTimes) < WEEK_DAYS * DAY_MS
  );
};

/** Lists the warnings that need an override reason. The form and the server both run it. */
export const checkOrder = (input: OrderCheckInput): OrderWarning[] => [
  ...checkAllergies(input.order.drug, input.allergies),
  ...checkDuplicates(input),
  ...checkLastDose(input),
  ...(isWeeklyOnly(input.order) && isMoreOftenThanWeekly(input)
    ? [{kind: 'weeklyOnly'} as const]
    : []),
];
