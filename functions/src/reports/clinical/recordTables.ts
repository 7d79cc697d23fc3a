import type {Note} from '../../../../domain/notes/note';
import {getLocalDate, getLocalTime} from '../../../../domain/time/zone';
import {formatVitalValue} from '../../../../domain/vitals/formatVital';
import {parseStrikeReason} from '../../../../domain/vitals/strikeReasons';
import type {VitalReading} from '../../../../domain/vitals/vitalReading';
import type {Cell, CellText, Row, Table} from '../../pdf/table';
import type {Wording} from '../../wording/createWording';
import {describeAuthor} from '../describeAuthor';
import {describeMeasurement} from '../describeMeasurement';

/** A row under its day's caption, with the time in the first cell. */
const buildTimedRow = ({timezone, formatDate}: Wording, instant: Date, cells: Cell[]): Row => ({
  group: formatDate(getLocalDate(instant, timezone), 'weekdayDayMonth'),
  cells: [getLocalTime(instant, timezone), ...cells],
});

const describeStruckReading = (
  {terms, language, interpolate}: Wording,
  reading: VitalReading,
): Cell => {
  const {mark, reasons} = terms.vitals.strike;
  const code = parseStrikeReason(reading.strikeReason);
  return [
    {text: formatVitalValue(reading, language), color: 'muted', isStruck: true},
    interpolate(mark, {reason: code ? reasons[code] : (reading.strikeReason ?? '')}),
  ];
};

export const buildReadingTable = (wording: Wording, readings: VitalReading[]): Table => {
  const {pdf, vitals} = wording.terms;
  return {
    columns: [
      {heading: pdf.columns.time, weight: 7.5},
      {heading: pdf.columns.measurement, weight: 20.5},
      {heading: pdf.columns.value, weight: 34},
      {heading: pdf.columns.by, weight: 38},
    ],
    rows: readings.map(reading =>
      buildTimedRow(wording, reading.takenAt, [
        vitals.types[reading.type],
        reading.isStruck
          ? describeStruckReading(wording, reading)
          : describeMeasurement(wording, reading),
        describeAuthor(wording, reading.byMemberName, reading.firstRecordedByName),
      ]),
    ),
  };
};

const describeNoteBody = ({terms, interpolate, formatInstant}: Wording, note: Note): Cell => {
  if (!note.editedAt) {
    return note.body;
  }
  return [
    note.body,
    {text: interpolate(terms.notes.edited, {time: formatInstant(note.editedAt)}), color: 'muted'},
    ...note.earlierVersions.map(({body}): CellText => ({
      text: body,
      color: 'muted',
      isStruck: true,
    })),
  ];
};

export const buildNoteTable = (wording: Wording, notes: Note[]): Table => {
  const {terms} = wording;
  const {columns} = terms.pdf;
  return {
    columns: [
      {heading: columns.time, weight: 7.5},
      {heading: columns.by, weight: 20.5},
      {heading: columns.note, weight: 72},
    ],
    rows: notes.map(note =>
      buildTimedRow(wording, note.createdAt, [
        [
          describeAuthor(wording, note.authorName, note.firstRecordedByName),
          {
            text: terms.notes.kinds[note.kind],
            color: note.kind === 'clinical' ? 'violet' : 'muted',
          },
        ],
        describeNoteBody(wording, note),
      ]),
    ),
  };
};
