import {findDecidingEntry} from '../../../../domain/doses/doseState';
import {getDisplayState, LATE_AFTER_MS} from '../../../../domain/doses/doseTiming';
import {getElapsedMs} from '../../../../domain/time/duration';
import type {Tone} from '../../pdf/theme';
import type {PrintedDose} from '../doses/loadDoses';

export const EXCEPTION_MARK = '*';

/** The reasons for which a dose was not given, each with a one-letter code in every language. */
export const CODE_TONES = {
  refused: 'magenta',
  held: 'amber',
  away: 'blue',
  missed: 'red',
} as const satisfies Record<string, Tone>;

export type ChartCode = keyof typeof CODE_TONES;

export const getChartCode = (dose: PrintedDose, now: Date): ChartCode | null => {
  const state = getDisplayState(dose, now);
  if (state === 'held') {
    return findDecidingEntry(dose.entries)?.reason === 'away' ? 'away' : 'held';
  }
  return state === 'refused' || state === 'missed' ? state : null;
};

/** True for a dose that was corrected, recorded twice, flagged, commented on or given late. */
export const hasIrregularEntry = ({entries, scheduledAt}: PrintedDose): boolean =>
  entries.length > 1 ||
  entries.some(
    ({flags, reason, at}) =>
      flags.length > 0 || Boolean(reason) || getElapsedMs(scheduledAt, at) > LATE_AFTER_MS,
  );

export const isException = (dose: PrintedDose, now: Date): boolean =>
  getChartCode(dose, now) !== null || hasIrregularEntry(dose);
