import {sortBy, uniqBy} from 'es-toolkit';

import type {FacilityTimes} from '../facility/facility';
import {type Slot, SLOTS, type SlotTimes} from '../facility/slots';
import {DAY_MS, MINUTE_MS} from '../time/duration';
import {
  countDaysBetween,
  getIsoWeekday,
  getMinuteOfDay,
  type LocalDate,
  type LocalTime,
} from '../time/localDate';
import {getInstant, getLocalDate} from '../time/zone';
import type {Regimen} from './prescription';

export const FIRST_DOSE_KEY = 'now';

/** `key` identifies the dose within its day: a slot name, `HHmm`, or FIRST_DOSE_KEY. */
type DailyTime = {key: string; slot: Slot | 'custom'; time: LocalTime};

export type Occurrence = Omit<DailyTime, 'time'> & {localDate: LocalDate; scheduledAt: Date};

/** Lists a dose day's times in order. A custom time equal to a chosen slot's counts once. */
export const listDailyTimes = (regimen: Regimen, slotTimes: SlotTimes): DailyTime[] => {
  if (regimen.prn) {
    return [];
  }
  const chosenSlots = SLOTS.filter(slot => regimen.slots.includes(slot));
  const times: DailyTime[] = [
    ...chosenSlots.map(slot => ({key: slot, slot, time: slotTimes[slot]})),
    ...regimen.customTimes.map(time => ({
      key: time.replace(':', ''),
      slot: 'custom' as const,
      time,
    })),
  ];
  return sortBy(
    uniqBy(times, ({time}) => time),
    ['time'],
  );
};

/** Drops custom times equal to a chosen slot's, which would become extra doses if it moved. */
export const listDistinctCustomTimes = (regimen: Regimen, slotTimes: SlotTimes): LocalTime[] =>
  listDailyTimes(regimen, slotTimes)
    .filter(({slot}) => slot === 'custom')
    .map(({time}) => time);

export const isDoseDay = (regimen: Regimen, date: LocalDate): boolean => {
  if (date < regimen.startDate || (regimen.endDate !== null && date > regimen.endDate)) {
    return false;
  }
  if (regimen.weekdays !== null) {
    return regimen.weekdays.includes(getIsoWeekday(date));
  }
  return countDaysBetween(regimen.startDate, date) % (regimen.everyDays ?? 1) === 0;
};

export const listOccurrences = (
  regimen: Regimen,
  date: LocalDate,
  facility: FacilityTimes,
): Occurrence[] => {
  if (!isDoseDay(regimen, date)) {
    return [];
  }
  return listDailyTimes(regimen, facility.slotTimes).map(({key, slot, time}) => ({
    key,
    slot,
    localDate: date,
    scheduledAt: getInstant(date, time, facility.timezone),
  }));
};

export const getFirstDoseOccurrence = (regimen: Regimen, timezone: string): Occurrence | null =>
  regimen.firstDoseAt && {
    key: FIRST_DOSE_KEY,
    slot: 'custom',
    localDate: getLocalDate(regimen.firstDoseAt, timezone),
    scheduledAt: regimen.firstDoseAt,
  };

const listGaps = (ascending: number[]): number[] =>
  ascending.slice(1).map((value, index) => value - (ascending[index] ?? 0));

const getShortestDayGap = (regimen: Regimen): number => {
  if (regimen.weekdays === null) {
    return regimen.everyDays ?? 1;
  }
  const weekdays = [...new Set(regimen.weekdays)].sort();
  return Math.min(...listGaps([...weekdays, Math.min(...weekdays) + 7]));
};

/** The shortest wall-clock gap between two consecutive doses. Infinity for a PRN regimen. */
export const getShortestIntervalMs = (regimen: Regimen, slotTimes: SlotTimes): number => {
  const offsets = listDailyTimes(regimen, slotTimes).map(
    ({time}) => getMinuteOfDay(time) * MINUTE_MS,
  );
  const nextDoseDayOffset = Math.min(...offsets) + getShortestDayGap(regimen) * DAY_MS;
  return Math.min(...listGaps([...offsets, nextDoseDayOffset]));
};
