import {partition} from 'es-toolkit';

import type {FacilityTimes} from '../facility/facility';
import type {Regimen} from '../prescriptions/prescription';
import {listOccurrences} from '../prescriptions/regimen';
import {addDays, type LocalDate} from '../time/localDate';
import type {DoseEvent} from './dose';
import {planSchedule, type Schedule} from './doseGeneration';
import {isFutureDue} from './doseTiming';

const EARLIEST_DATE = '0000-01-01';

export type Replanning = Schedule & {replacedDoses: DoseEvent[]; retainedDoses: DoseEvent[]};

/** The first date whose doses replanDoses needs: yesterday, or all for a counted course. */
export const getReplanningStartDate = (regimen: Regimen, today: LocalDate): LocalDate =>
  regimen.doseCount === null ? addDays(today, -1) : EARLIEST_DATE;

/** Splits an order's stored doses into those that a change replaces and keeps, and plans anew. */
export const replanDoses = (
  regimen: Regimen,
  doses: DoseEvent[],
  facility: FacilityTimes,
  now: Date,
): Replanning => {
  // If a slot moves to a time that has passed, today's dose keeps its old time instead of vanishing.
  const hasSlotMovedIntoPast = (dose: DoseEvent): boolean =>
    listOccurrences(regimen, dose.localDate, facility).some(
      ({key, scheduledAt}) => key === dose.slot && scheduledAt < now,
    );

  const [replacedDoses, retainedDoses] = partition(
    doses,
    dose => isFutureDue(dose, now) && !hasSlotMovedIntoPast(dose),
  );
  return {...planSchedule({regimen, facility, now, retainedDoses}), replacedDoses, retainedDoses};
};
