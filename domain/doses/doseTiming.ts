import {DAY_MS, getElapsedMs, HOUR_MS} from '../time/duration';
import type {DoseEvent, DoseState} from './dose';

export const EARLY_BEFORE_MS = HOUR_MS;
export const LATE_AFTER_MS = 2 * HOUR_MS;
export const MISSED_AFTER_MS = 4 * HOUR_MS;

export type DisplayState = DoseState | 'late';

type TimedDose = Pick<DoseEvent, 'state' | 'scheduledAt'>;

/** Derives late and missed from the clock, whether or not the scheduled job has run. */
export const getDisplayState = (dose: TimedDose, now: Date): DisplayState => {
  if (dose.state !== 'due') {
    return dose.state;
  }
  const overdueMs = getElapsedMs(dose.scheduledAt, now);
  if (overdueMs > MISSED_AFTER_MS) {
    return 'missed';
  }
  return overdueMs > LATE_AFTER_MS ? 'late' : 'due';
};

export const isOpen = (dose: TimedDose, now: Date): boolean =>
  dose.state === 'due' && getDisplayState(dose, now) !== 'missed';

export const isFutureDue = (dose: TimedDose, now: Date): boolean =>
  dose.state === 'due' && dose.scheduledAt > now;

export const isEarly = (dose: TimedDose, at: Date): boolean =>
  getElapsedMs(at, dose.scheduledAt) > EARLY_BEFORE_MS;

export const isGivenOnTime = (dose: DoseEvent): boolean =>
  dose.state === 'given' &&
  dose.recordedAt !== null &&
  !isEarly(dose, dose.recordedAt) &&
  getElapsedMs(dose.scheduledAt, dose.recordedAt) <= LATE_AFTER_MS;

/** A missed, refused or held dose of the last 24 hours may be offered again, like a due one. */
export const mayStillBeGiven = (dose: DoseEvent, now: Date): boolean =>
  dose.state !== 'given' && getElapsedMs(dose.scheduledAt, now) < DAY_MS;
