import {sumBy} from 'es-toolkit';

import {countFacilityDoses, type DoseSummary} from '../doses/doseSummary';
import {addDays, listDates, type LocalDate} from '../time/localDate';

const CHART_DAY_COUNT = 14;

/** `expectedCount` counts given, late and missed doses. Refused, held and due ones are excluded. */
export type Punctuality = {onTimeCount: number; expectedCount: number};

export type DailyPunctuality = Punctuality & {date: LocalDate};

/** Returns the 14 days that end with `today`, oldest first. */
export const listDailyPunctuality = (
  summaries: Pick<DoseSummary, 'days'>[],
  today: LocalDate,
  now: Date,
): DailyPunctuality[] =>
  listDates(addDays(today, 1 - CHART_DAY_COUNT), CHART_DAY_COUNT).map(date => {
    const {given, late, missed, onTime} = countFacilityDoses(summaries, date, now);
    return {date, onTimeCount: onTime, expectedCount: given + late + missed};
  });

export const sumPunctuality = (days: Punctuality[]): Punctuality => ({
  onTimeCount: sumBy(days, day => day.onTimeCount),
  expectedCount: sumBy(days, day => day.expectedCount),
});

/** Rounds down, so that 100 means that every dose was on time. Null without expected doses. */
export const getOnTimePercent = ({onTimeCount, expectedCount}: Punctuality): number | null =>
  expectedCount === 0 ? null : Math.floor((onTimeCount * 100) / expectedCount);
