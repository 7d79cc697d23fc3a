import {countBy, sortBy} from 'es-toolkit';

import type {DoseEvent} from '../doses/dose';
import {getDisplayState, isEarly, isOpen, MISSED_AFTER_MS} from '../doses/doseTiming';
import type {FacilityTimes} from '../facility/facility';
import {findNearestSlot, type Slot, SLOTS} from '../facility/slots';
import {addMilliseconds, getElapsedMs, HOUR_MS} from '../time/duration';
import {countDaysBetween, listDates, type LocalDate} from '../time/localDate';
import {getLocalDate, getLocalTime} from '../time/zone';

/** An unrecorded dose stays on later rounds while it is open, and for four hours once missed. */
const CARRY_OVER_MS = MISSED_AFTER_MS + 4 * HOUR_MS;

export type Round = {localDate: LocalDate; slot: Slot};

export const getRoundAt = (instant: Date, {timezone, slotTimes}: FacilityTimes): Round => ({
  localDate: getLocalDate(instant, timezone),
  slot: findNearestSlot(getLocalTime(instant, timezone), slotTimes),
});

export const isSameRound = (first: Round, second: Round): boolean =>
  first.localDate === second.localDate && first.slot === second.slot;

export const isInRound = (dose: DoseEvent, round: Round): boolean =>
  isSameRound({localDate: dose.localDate, slot: dose.round}, round);

/** Lists the rounds from the one at `from` to the one at `to`, inclusive. */
export const listRounds = (from: Date, to: Date, facility: FacilityTimes): Round[] => {
  const first = getRoundAt(from, facility);
  const last = getRoundAt(to, facility);
  const dates = listDates(first.localDate, countDaysBetween(first.localDate, last.localDate) + 1);
  const rounds = dates.flatMap(localDate => SLOTS.map(slot => ({localDate, slot})));
  const lastIndex = rounds.findIndex(round => isSameRound(round, last));
  return rounds.slice(SLOTS.indexOf(first.slot), lastIndex + 1);
};

/** Lists the current round and the earlier ones whose doses may be carried over into it. */
export const listRecentRounds = (now: Date, facility: FacilityTimes): Round[] =>
  listRounds(addMilliseconds(now, -CARRY_OVER_MS), now, facility);

/** A carried-over dose stays listed after it is recorded, so that the nurse sees the result. */
export const isCarriedOver = (dose: DoseEvent, now: Date, facility: FacilityTimes): boolean => {
  if (getElapsedMs(dose.scheduledAt, now) > CARRY_OVER_MS) {
    return false;
  }
  return (
    dose.recordedAt === null ||
    isSameRound(getRoundAt(dose.recordedAt, facility), getRoundAt(now, facility))
  );
};

export const sortDoses = (doses: readonly DoseEvent[]): DoseEvent[] =>
  sortBy(doses, [dose => dose.scheduledAt.getTime(), 'drug', 'id']);

/** Giving a dose needs a reason when it is more than an hour early, or already missed. */
export const needsReasonToGive = (dose: DoseEvent, now: Date): boolean =>
  isEarly(dose, now) || getDisplayState(dose, now) === 'missed';

/** A warned dose, or one whose order has since changed, is given from its sheet, which says why. */
export const needsReview = (dose: DoseEvent): boolean =>
  dose.warnings.length > 0 || dose.orderChange === 'superseded' || dose.orderChange === 'stopped';

/** Due or late, and not more than an hour early. */
export const isGiveable = (dose: DoseEvent, now: Date): boolean =>
  isOpen(dose, now) && !isEarly(dose, now);

/** Selects, from one resident's listed doses, those that "Give the remaining" may cover. */
export const listBulkDoses = (doses: DoseEvent[], round: Round, now: Date): DoseEvent[] => {
  const giveable = doses.filter(dose => isGiveable(dose, now));
  const countByOrder = countBy(giveable, dose => dose.prescriptionId);
  return giveable.filter(
    dose =>
      isInRound(dose, round) &&
      dose.orderChange === null &&
      dose.warnings.length === 0 &&
      dose.unitsPerDose === null &&
      countByOrder[dose.prescriptionId] === 1,
  );
};
