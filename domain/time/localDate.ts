import {addMilliseconds, DAY_MS, getElapsedMs} from './duration';

/** A calendar date as `YYYY-MM-DD`. Never an instant. */
export type LocalDate = string;

/** A wall-clock time as `HH:mm`. */
export type LocalTime = string;

const getUtcMidnight = (date: LocalDate): Date => new Date(`${date}T00:00:00Z`);

export const addDays = (date: LocalDate, dayCount: number): LocalDate =>
  addMilliseconds(getUtcMidnight(date), dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);

export const countDaysBetween = (from: LocalDate, to: LocalDate): number =>
  getElapsedMs(getUtcMidnight(from), getUtcMidnight(to)) / DAY_MS;

export const listDates = (firstDate: LocalDate, dayCount: number): LocalDate[] =>
  Array.from({length: dayCount}, (_, index) => addDays(firstDate, index));

/** Returns 1 for Monday through 7 for Sunday. */
export const getIsoWeekday = (date: LocalDate): number => getUtcMidnight(date).getUTCDay() || 7;

export const getMinuteOfDay = (time: LocalTime): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const getAgeInYears = (birthDate: LocalDate, today: LocalDate): number => {
  const yearCount = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hasHadBirthday = today.slice(5) >= birthDate.slice(5);
  return hasHadBirthday ? yearCount : yearCount - 1;
};
