import {getDisplayState} from '../../../../domain/doses/doseTiming';
import type {PrnEntry} from '../../../../domain/prn/prnEntry';
import type {Cell, Table} from '../../pdf/table';
import type {Wording} from '../../wording/createWording';
import {describeAuthor} from '../describeAuthor';
import {describeEntries, describeMedicine, STATE_TONES} from './doseText';
import type {PrintedDose} from './loadDoses';

export const buildDoseTable = (wording: Wording, doses: PrintedDose[], now: Date): Table => {
  const {terms, formatDate} = wording;
  const {columns} = terms.pdf;
  return {
    columns: [
      {heading: columns.time, weight: 7.5},
      {heading: columns.medicine, weight: 44},
      {heading: columns.state, weight: 10.5},
      {heading: columns.recorded, weight: 38},
    ],
    rows: doses.map(dose => {
      const state = getDisplayState(dose, now);
      return {
        group: formatDate(dose.localDate, 'weekdayDayMonth'),
        cells: [
          dose.localTime,
          describeMedicine(wording, dose),
          {text: terms.doses.states[state], color: STATE_TONES[state], isBold: state !== 'given'},
          describeEntries(wording, dose),
        ],
      };
    }),
  };
};

const describePrnReason = ({terms, interpolate}: Wording, entry: PrnEntry): Cell => {
  const {prnOverride, prnEffects, retractedBy} = terms.pdf;
  const {reason, overrideReason, effect, retractedByName} = entry;
  return [
    reason,
    {text: overrideReason ? interpolate(prnOverride, {reason: overrideReason}) : '', color: 'red'},
    {text: effect ? prnEffects[effect] : '', color: 'muted'},
    {text: retractedByName ? interpolate(retractedBy, {name: retractedByName}) : '', isBold: true},
  ];
};

export const buildPrnTable = (wording: Wording, entries: PrnEntry[]): Table => {
  const {columns} = wording.terms.pdf;
  return {
    columns: [
      {heading: columns.dateTime, weight: 19},
      {heading: columns.medicine, weight: 36},
      {heading: columns.reasonAndEffect, weight: 27},
      {heading: columns.by, weight: 18},
    ],
    rows: entries.map(entry => ({
      cells: [
        wording.formatInstant(entry.at),
        {text: describeMedicine(wording, entry), isStruck: entry.retractedAt !== null},
        describePrnReason(wording, entry),
        describeAuthor(wording, entry.memberName, entry.firstRecordedByName),
      ],
    })),
  };
};
