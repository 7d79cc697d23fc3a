import {listSummarizedDoses, type SummaryDays} from '../doses/doseSummary';
import {type DisplayState, getDisplayState} from '../doses/doseTiming';
import type {Round} from './round';

export const WEEK_DAY_COUNT = 7;

export const STATES_BY_URGENCY: readonly DisplayState[] = [
  'missed',
  'late',
  'due',
  'refused',
  'held',
  'given',
];

/** Returns the most urgent state among a resident's doses of one round, if they have any. */
export const getCellState = (
  days: SummaryDays,
  {localDate, slot}: Round,
  now: Date,
): DisplayState | undefined => {
  const states = listSummarizedDoses(days, localDate)
    .filter(dose => dose.round === slot)
    .map(dose => getDisplayState(dose, now));
  return STATES_BY_URGENCY.find(state => states.includes(state));
};
