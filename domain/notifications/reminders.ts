import {type DoseSummary, listDosesInState} from '../doses/doseSummary';
import type {FacilityTimes} from '../facility/facility';
import {SLOTS} from '../facility/slots';
import {listDates} from '../time/localDate';
import {getInstant, getLocalDate} from '../time/zone';

/** At three rounds a day, this stays well below the 64 notifications that iOS keeps pending. */
const REMINDER_DAY_COUNT = 7;

/** Lists the start of each coming round in which any resident has a due dose. */
export const listReminderTimes = (
  summaries: Pick<DoseSummary, 'days'>[],
  {timezone, slotTimes}: FacilityTimes,
  now: Date,
): Date[] =>
  listDates(getLocalDate(now, timezone), REMINDER_DAY_COUNT)
    .flatMap(date =>
      SLOTS.map(slot => ({date, slot, startsAt: getInstant(date, slotTimes[slot], timezone)})),
    )
    .filter(round => round.startsAt > now)
    .filter(({date, slot}) =>
      summaries.some(({days}) =>
        listDosesInState(days, date, 'due').some(dose => dose.round === slot),
      ),
    )
    .map(round => round.startsAt);
