import {minBy} from 'es-toolkit';

import {addMilliseconds} from '../time/duration';
import {addDays} from '../time/localDate';
import {getStartOfDay} from '../time/zone';
import {HORIZON_DAYS} from './doseGeneration';
import {type DoseSummary, findEarliestDueTime} from './doseSummary';
import {MISSED_AFTER_MS} from './doseTiming';

/** The earliest time at which a dose must be marked missed, held for an absence, or generated. */
export const getNextJobTime = (
  {days, generatedThrough}: Pick<DoseSummary, 'days' | 'generatedThrough'>,
  awaySince: Date | null,
  timezone: string,
): Date | null => {
  const earliestDueAt = findEarliestDueTime(days);
  const missedAt = earliestDueAt && addMilliseconds(earliestDueAt, MISSED_AFTER_MS);
  const heldAt = awaySince && findEarliestDueTime(days, awaySince);
  const topUpAt = generatedThrough
    ? getStartOfDay(addDays(generatedThrough, 1 - HORIZON_DAYS), timezone)
    : null;

  const times = [missedAt, heldAt, topUpAt].filter(time => time !== null);
  return minBy(times, time => time.getTime()) ?? null;
};
