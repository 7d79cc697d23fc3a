import type {HoldCause} from './dose';

/** Preset reasons, stored as codes so that each reader sees them in their own language. */
export const PRESET_REASONS = {
  early: ['leavingEarly', 'doctorInstruction'],
  late: ['recordedLate', 'wasUnavailable', 'doctorInstruction'],
  refused: ['declined', 'nausea', 'couldNotSwallow'],
  held: ['asleep', 'doctorInstruction', 'vitalsOutOfRange', 'outOfStock', 'fasting'],
} as const;

export type DoseReasonCode =
  (typeof PRESET_REASONS)[keyof typeof PRESET_REASONS][number] | HoldCause;

const REASON_CODES: readonly DoseReasonCode[] = [
  ...Object.values(PRESET_REASONS).flat(),
  'stopped',
  'discharged',
  'deceased',
  'away',
];

/** Returns the code that `reason` holds, or undefined if it is free text. */
export const parseReasonCode = (reason: string): DoseReasonCode | undefined =>
  REASON_CODES.find(code => code === reason);
