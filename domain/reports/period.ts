import moment from 'moment';

import {addDays, type LocalDate} from '../time/localDate';
import {getFirstDate, getMonth} from '../time/localMonth';
import {getStartOfDay} from '../time/zone';

export const PERIOD_LENGTHS = ['day', 'week', 'month'] as const;

export type PeriodLength = (typeof PERIOD_LENGTHS)[number];

/** `lastDate` is inclusive, and `to` is exclusive. */
export type Period = {firstDate: LocalDate; lastDate: LocalDate; from: Date; to: Date};

/** A period runs from the local midnight of `firstDate`, so a day can have 23 or 25 hours. */
export const getPeriod = (length: PeriodLength, firstDate: LocalDate, timezone: string): Period => {
  const nextDate = moment.utc(firstDate).add(1, length).toISOString().slice(0, 10);
  return {
    firstDate,
    lastDate: addDays(nextDate, -1),
    from: getStartOfDay(firstDate, timezone),
    to: getStartOfDay(nextDate, timezone),
  };
};

/** Today, the seven days that end today, or the current calendar month. */
export const getDefaultStartDate = (length: PeriodLength, today: LocalDate): LocalDate =>
  ({day: today, week: addDays(today, -6), month: getFirstDate(getMonth(today))})[length];
