import type {DoseEntry} from '../../../../domain/doses/dose';
import {parseReasonCode} from '../../../../domain/doses/doseReasons';
import {listEffectiveEntries} from '../../../../domain/doses/doseState';
import type {DisplayState} from '../../../../domain/doses/doseTiming';
import {
  formatMedicineName,
  type Medicine,
  ROUTES,
} from '../../../../domain/prescriptions/prescription';
import type {CellText} from '../../pdf/table';
import type {Tone} from '../../pdf/theme';
import type {Wording} from '../../wording/createWording';
import {describeAuthor} from '../describeAuthor';
import type {PrintedDose} from './loadDoses';

/** In the order in which the counts are printed. */
export const STATE_TONES: Record<DisplayState, Tone> = {
  given: 'green',
  refused: 'magenta',
  held: 'muted',
  missed: 'red',
  late: 'amber',
  due: 'blue',
};

export const formatRoute = ({terms}: Wording, route: string): string => {
  const knownRoute = ROUTES.find(code => code === route);
  return knownRoute ? terms.doses.routes[knownRoute] : route;
};

export const formatReason = ({terms}: Wording, reason: string | null): string | null => {
  const code = reason && parseReasonCode(reason);
  return code ? terms.doses.reasons[code] : reason;
};

export const describeMedicine = (
  wording: Wording,
  medicine: Omit<Medicine, 'instructions'>,
): string =>
  wording.joinParts(
    formatMedicineName(medicine),
    medicine.dose,
    formatRoute(wording, medicine.route),
  );

/** Describes every entry of a dose. One that a correction replaced is struck through. */
export const describeEntries = (wording: Wording, dose: PrintedDose): CellText[] => {
  const {terms, joinParts, formatInstant} = wording;
  const {history, outcomes, flags, marks} = terms.doses;
  const {entries} = dose;

  const describeEntry = (entry: DoseEntry): string =>
    joinParts(
      entry.corrects && history.correction,
      entries.length > 1 && outcomes[entry.state],
      formatInstant(entry.at, dose.localDate),
      describeAuthor(wording, entry.memberName ?? history.automatic, entry.firstRecordedByName),
      formatReason(wording, entry.reason),
      ...entry.flags.map(flag => flags[flag]),
    );

  if (entries.length <= 1) {
    return entries.map(describeEntry);
  }
  const effectiveEntries = listEffectiveEntries(entries);
  const isReplaced = (entry: DoseEntry) =>
    entry.state !== 'due' && !effectiveEntries.includes(entry);
  return [
    {text: effectiveEntries.length > 1 ? marks.conflict : '', color: 'red', isBold: true},
    ...entries.filter(entry => !isReplaced(entry)).map(describeEntry),
    ...entries.filter(isReplaced).map((entry): CellText => ({
      text: joinParts(history.replaced, describeEntry(entry)),
      color: 'muted',
      isStruck: true,
    })),
  ];
};
