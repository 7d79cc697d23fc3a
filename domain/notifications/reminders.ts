import {sortBy, uniqBy} from 'es-toolkit';

import {type DoseSummary, listDueTimes} from '../doses/doseSummary';
import {EARLY_BEFORE_MS} from '../doses/doseTiming';
import type {FacilityTimes} from '../facility/facility';
import {getElapsedMs} from '../time/duration';
import {listDates} from '../time/localDate';
import {getInstant, getLocalDate} from '../time/zone';

const REMINDER_DAY_COUNT = 7;

/** iOS keeps at most 64 notifications pending. */
const MAX_REMINDER_COUNT = 60;

/** Lists the start of each coming round with a due dose, and the times of doses outside a round. */
export const listReminderTimes = (
  summaries: Pick<DoseSummary, 'days'>[],
  {timezone, slotTimes}: FacilityTimes,
  now: Date,
): Date[] => {
  const times = listDates(getLocalDate(now, timezone), REMINDER_DAY_COUNT).flatMap(date =>
    listDueTimes(summaries, date).map(({round, scheduledAt}) => {
      const startsAt = getInstant(date, slotTimes[round], timezone);
      const isGivenOnRound = Math.abs(getElapsedMs(startsAt, scheduledAt)) <= EARLY_BEFORE_MS;
      return isGivenOnRound ? startsAt : scheduledAt;
    }),
  );
  const comingTimes = uniqBy(times, time => time.getTime()).filter(time => time > now);
  return sortBy(comingTimes, [time => time.getTime()]).slice(0, MAX_REMINDER_COUNT);
};
