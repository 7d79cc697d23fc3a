import {maxBy, takeRight} from 'es-toolkit';

import type {FacilityTimes} from '../facility/facility';
import {findNearestSlot} from '../facility/slots';
import {
  type OrderWarning,
  pickMedicine,
  type Prescription,
  type Regimen,
} from '../prescriptions/prescription';
import {
  getFirstDoseOccurrence,
  getShortestIntervalMs,
  listDailyTimes,
  listOccurrences,
  type Occurrence,
} from '../prescriptions/regimen';
import {DAY_MS, getElapsedMs} from '../time/duration';
import {addDays, countDaysBetween, listDates, type LocalDate} from '../time/localDate';
import {getLocalDate, getLocalTime, getStartOfDay} from '../time/zone';
import type {DoseEvent} from './dose';
import {buildDoseId, parseDoseId} from './doseId';
import {isOpen} from './doseTiming';

export const HORIZON_DAYS = 7;

type ScheduleInput = {
  regimen: Regimen;
  facility: FacilityTimes;
  now: Date;
  /** The order's doses that stay as they are: all that are recorded, missed or overdue. */
  retainedDoses: DoseEvent[];
};

export type Schedule = {
  /** Runs to the horizon, and past it to the first dose or the end of a counted course. */
  occurrences: Occurrence[];
  lastDoseAt: Date | null;
};

/** The last local date for which doses are stored. */
export const getHorizonDate = (now: Date, timezone: string): LocalDate =>
  addDays(getLocalDate(now, timezone), HORIZON_DAYS);

/** A version is marked for one cycle of its regimen, so that every round sees the mark once. */
const getOrderChange = (
  prescription: Prescription,
  scheduledAt: Date,
  timezone: string,
): DoseEvent['orderChange'] => {
  const startsAt = getStartOfDay(prescription.startDate, timezone);
  const effectiveAt = startsAt > prescription.orderedAt ? startsAt : prescription.orderedAt;
  const cycleDays = prescription.weekdays ? 7 : (prescription.everyDays ?? 1);
  if (getElapsedMs(effectiveAt, scheduledAt) > cycleDays * DAY_MS) {
    return null;
  }
  return prescription.version === 1 ? 'new' : 'edited';
};

/** A warning that the order starts too soon concerns only its first doses. */
export const listDoseWarnings = (
  prescription: Prescription,
  orderChange: DoseEvent['orderChange'],
): OrderWarning[] =>
  prescription.warnings.filter(warning => warning.kind !== 'tooSoon' || orderChange !== null);

export const buildDose = (
  prescription: Prescription,
  occurrence: Occurrence,
  facility: FacilityTimes,
): DoseEvent => {
  const {key, slot, localDate, scheduledAt} = occurrence;
  const localTime = getLocalTime(scheduledAt, facility.timezone);
  const orderChange = getOrderChange(prescription, scheduledAt, facility.timezone);
  return {
    id: buildDoseId({prescriptionId: prescription.id, localDate, key}),
    facilityId: prescription.facilityId,
    residentId: prescription.residentId,
    prescriptionId: prescription.id,
    prescriptionVersion: prescription.version,
    ...pickMedicine(prescription),
    scheduledAt,
    localDate,
    localTime,
    slot,
    round: slot === 'custom' ? findNearestSlot(localTime, facility.slotTimes) : slot,
    state: 'due',
    recordedBy: null,
    recordedByName: null,
    recordedAt: null,
    reason: null,
    entries: [],
    orderChange,
    warnings: listDoseWarnings(prescription, orderChange),
    overrideReason: prescription.overrideReason,
    unitsPerDose: prescription.unitsPerDose,
  };
};

/** Returns the regular occurrence that `dose` stands for, if `regimen` still has it. */
export const findOccurrence = (
  regimen: Regimen,
  dose: DoseEvent,
  facility: FacilityTimes,
): Occurrence | undefined =>
  listOccurrences(regimen, dose.localDate, facility).find(
    ({key}) => key === parseDoseId(dose.id).key,
  );

/** An open dose of an older version keeps its details, but joins the register of `order`. */
export const markSuperseded = (dose: DoseEvent, order: Prescription): DoseEvent => ({
  ...dose,
  orderChange: 'superseded',
  unitsPerDose: dose.unitsPerDose ?? order.unitsPerDose,
});

/** A "first dose now" replaces a regular dose that would follow within half the interval. */
export const isReplacedByFirstDose = (
  regimen: Regimen,
  scheduledAt: Date,
  facility: FacilityTimes,
): boolean =>
  regimen.firstDoseAt !== null &&
  getElapsedMs(regimen.firstDoseAt, scheduledAt) <
    getShortestIntervalMs(regimen, facility.slotTimes) / 2;

const isRetained = (occurrence: Occurrence, retainedDoses: DoseEvent[]): boolean =>
  retainedDoses.some(
    dose => dose.localDate === occurrence.localDate && parseDoseId(dose.id).key === occurrence.key,
  );

/** Lists the "first dose now" if it falls on `date` and is not stored yet. */
const listNewFirstDoses = (
  {regimen, facility, retainedDoses}: ScheduleInput,
  date: LocalDate,
): Occurrence[] => {
  const firstDose = getFirstDoseOccurrence(regimen, facility.timezone);
  return firstDose?.localDate === date && !isRetained(firstDose, retainedDoses) ? [firstDose] : [];
};

/** Lists a date's remaining occurrences, capped so that a changed schedule repeats no dose. */
const listRemainingOccurrences = (input: ScheduleInput, date: LocalDate): Occurrence[] => {
  const {regimen, facility, now, retainedDoses} = input;
  const occurrences = listOccurrences(regimen, date, facility);
  const remaining = occurrences.filter(
    occurrence =>
      occurrence.scheduledAt >= now &&
      !isRetained(occurrence, retainedDoses) &&
      !isReplacedByFirstDose(regimen, occurrence.scheduledAt, facility),
  );
  const usedCount = retainedDoses.filter(
    dose => dose.localDate === date && (dose.state === 'given' || isOpen(dose, now)),
  ).length;
  const allowedCount = occurrences.length - usedCount - listNewFirstDoses(input, date).length;
  return allowedCount > 0 ? takeRight(remaining, allowedCount) : [];
};

/** Works out the doses that a new or changed order calls for from `now` on. */
export const planSchedule = (input: ScheduleInput): Schedule => {
  const {regimen, facility, now, retainedDoses} = input;
  if (listDailyTimes(regimen, facility.slotTimes).length === 0) {
    return {occurrences: [], lastDoseAt: null};
  }

  const today = getLocalDate(now, facility.timezone);
  const horizonDate = getHorizonDate(now, facility.timezone);
  const occurrences = listNewFirstDoses(input, today);
  const remainingCount =
    regimen.doseCount === null ? null : Math.max(0, regimen.doseCount - retainedDoses.length);

  let date = regimen.startDate > today ? regimen.startDate : today;
  while (date <= horizonDate || occurrences.length < (remainingCount ?? 1)) {
    if (regimen.endDate !== null && date > regimen.endDate) {
      break;
    }
    occurrences.push(...listRemainingOccurrences(input, date));
    date = addDays(date, 1);
  }

  if (remainingCount === null) {
    return {occurrences, lastDoseAt: null};
  }
  const course = occurrences.slice(0, remainingCount);
  const lastDose = maxBy([...retainedDoses, ...course], dose => dose.scheduledAt.getTime());
  return {occurrences: course, lastDoseAt: lastDose?.scheduledAt ?? now};
};

type TopUpInput = {
  prescription: Prescription;
  facility: FacilityTimes;
  now: Date;
  generatedThrough: LocalDate;
};

/** Builds the doses of the dates after `generatedThrough`, up to the horizon. */
export const buildTopUpDoses = ({
  prescription,
  facility,
  now,
  generatedThrough,
}: TopUpInput): DoseEvent[] => {
  const dayCount = countDaysBetween(generatedThrough, getHorizonDate(now, facility.timezone));
  const input = {regimen: prescription, facility, now, retainedDoses: []};
  return listDates(addDays(generatedThrough, 1), Math.max(0, dayCount))
    .flatMap(date => listRemainingOccurrences(input, date))
    .filter(
      ({scheduledAt}) => prescription.lastDoseAt === null || scheduledAt <= prescription.lastDoseAt,
    )
    .map(occurrence => buildDose(prescription, occurrence, facility));
};

/** Applies the daily cap again to one date's doses, and returns those to withdraw. */
export const findExcessDoses = (
  dosesOfDate: DoseEvent[],
  prescription: Prescription,
  facility: FacilityTimes,
  now: Date,
): DoseEvent[] => {
  const dailyCount = listDailyTimes(prescription, facility.slotTimes).length;
  const counted = dosesOfDate.filter(dose => dose.state === 'given' || isOpen(dose, now));
  const withdrawable = counted
    .filter(dose => dose.entries.length === 0 && dose.prescriptionVersion === prescription.version)
    .sort((first, second) => getElapsedMs(second.scheduledAt, first.scheduledAt));
  return withdrawable.slice(0, Math.max(0, counted.length - dailyCount));
};
