import {compact} from 'es-toolkit';

import type {Prescription} from '../prescriptions/prescription';
import {getElapsedMs, MINUTE_MS} from '../time/duration';
import type {DoseEntry, DoseEvent, EntryFlag} from './dose';
import type {DoseIrregularity} from './doseAlerts';
import type {ParsedDoseEntry} from './doseEntryInput';
import {countGivenEntries, listEffectiveEntries} from './doseState';
import {isEarly} from './doseTiming';

const CLOCK_SKEW_TOLERANCE_MS = 5 * MINUTE_MS;

type FlagInput = {
  input: ParsedDoseEntry;
  dose: DoseEvent;
  prescription: Prescription;
  now: Date;
  isRestored: boolean;
};

export const listEntryFlags = ({
  input,
  dose,
  prescription,
  now,
  isRestored,
}: FlagInput): EntryFlag[] => {
  const at = input.correctedTime ?? input.at;
  const isGiven = input.state === 'given';
  const needsReason = input.state === 'refused' || input.state === 'held';
  const recordedVersion = input.prescriptionVersion ?? dose.prescriptionVersion;
  // A restored dose is rebuilt from its old version, so only the order shows that it has changed.
  const expectedVersion = isRestored ? prescription.version : dose.prescriptionVersion;
  return compact([
    isGiven && isEarly(dose, at) && 'early',
    isGiven && prescription.stoppedAt !== null && at > prescription.stoppedAt && 'afterStop',
    getElapsedMs(now, at) > CLOCK_SKEW_TOLERANCE_MS && 'futureTime',
    needsReason && !input.reason && 'noReason',
    isRestored && 'restoredDose',
    recordedVersion !== expectedVersion && 'versionMismatch',
  ] as const);
};

export const findEntryConflict = (dose: DoseEvent): DoseIrregularity | null => {
  const entries = listEffectiveEntries(dose.entries).filter(entry => entry.memberId !== null);
  if (countGivenEntries(dose) > 1) {
    return 'doubleDose';
  }
  return entries.length > 1 ? 'conflictingEntries' : null;
};

/** An entry that disagrees with its order raises one alert, of the most specific kind. */
const findOrderIrregularity = ({flags}: DoseEntry): DoseIrregularity | null => {
  if (flags.includes('afterStop')) {
    return 'givenAfterStop';
  }
  if (flags.includes('versionMismatch')) {
    return 'versionMismatch';
  }
  return flags.includes('restoredDose') ? 'restoredDose' : null;
};

/** Lists the alerts that `entry` causes, given the dose with that entry applied. */
export const listIrregularities = (dose: DoseEvent, entry: DoseEntry): DoseIrregularity[] =>
  compact([findEntryConflict(dose), findOrderIrregularity(entry)]);
