import {groupBy} from 'es-toolkit';

import type {Absence} from '../absences/absence';
import type {Alert} from '../alerts/alert';
import type {DoseEvent} from '../doses/dose';
import {MISSED_AFTER_MS} from '../doses/doseTiming';
import type {Note} from '../notes/note';
import {formatMedicineName, type Prescription} from '../prescriptions/prescription';
import type {PrnEntry} from '../prn/prnEntry';
import type {Resident} from '../residents/resident';
import {addMilliseconds} from '../time/duration';
import type {VitalReading} from '../vitals/vitalReading';
import type {HandoverItem} from './handoverItem';

export type EventSources = {
  alerts: Alert[];
  dosesNotGiven: DoseEvent[];
  prnEntries: PrnEntry[];
  orderVersions: Prescription[];
  stoppedOrders: Prescription[];
  abnormalReadings: VitalReading[];
  escalatedNotes: Note[];
  absences: Absence[];
  departedResidents: Resident[];
};

const buildItemBase = ({id, residentId}: {id: string; residentId: string}, at: Date) => ({
  id,
  residentId,
  at,
});

/** Doses with the same resident, time, state and reason share one item. */
const listDoseItems = ({dosesNotGiven}: EventSources): HandoverItem[] => {
  const groups = groupBy(dosesNotGiven, ({residentId, scheduledAt, state, reason}) =>
    JSON.stringify([residentId, scheduledAt, state, reason]),
  );
  return Object.values(groups).flatMap(doses => {
    const [dose] = doses;
    if (!dose) {
      return [];
    }
    const at = dose.recordedAt ?? addMilliseconds(dose.scheduledAt, MISSED_AFTER_MS);
    const medicineNames = doses.map(formatMedicineName).sort();
    const entries = doses.flatMap(groupedDose => groupedDose.entries);
    return {...buildItemBase(dose, at), kind: 'dosesNotGiven', dose, medicineNames, entries};
  });
};

const listPrnItems = ({prnEntries}: EventSources): HandoverItem[] =>
  prnEntries
    .filter(entry => entry.retractedAt === null)
    .map(entry => ({...buildItemBase(entry, entry.effectAt ?? entry.at), kind: 'prn', entry}));

const listOrderItems = ({orderVersions, stoppedOrders}: EventSources): HandoverItem[] =>
  [...orderVersions, ...stoppedOrders].map(prescription => {
    const versionChange = prescription.version === 1 ? 'new' : 'changed';
    return {
      ...buildItemBase(prescription, prescription.stoppedAt ?? prescription.orderedAt),
      kind: 'order',
      change: prescription.stoppedAt ? 'stopped' : versionChange,
      prescription,
    };
  });

const isAlertOfReading = (alert: Alert, reading: VitalReading): boolean =>
  alert.kind === 'abnormalVital' &&
  alert.residentId === reading.residentId &&
  alert.details.type === reading.type &&
  alert.details.takenAt.getTime() === reading.takenAt.getTime();

const listReadingItems = ({abnormalReadings, alerts}: EventSources): HandoverItem[] =>
  abnormalReadings
    .filter(reading => !alerts.some(alert => isAlertOfReading(alert, reading)))
    .map(reading => ({
      ...buildItemBase(reading, reading.takenAt),
      kind: 'abnormalReading',
      reading,
    }));

const isAlertOfNote = (alert: Alert, note: Note): boolean =>
  alert.kind === 'escalatedNote' && alert.details.noteId === note.id;

const listNoteItems = ({escalatedNotes, alerts}: EventSources): HandoverItem[] =>
  escalatedNotes
    .filter(note => !alerts.some(alert => isAlertOfNote(alert, note)))
    .map(note => ({...buildItemBase(note, note.createdAt), kind: 'note', note}));

const listReturnItems = ({absences}: EventSources): HandoverItem[] =>
  absences.flatMap(absence =>
    absence.endedAt ? {...buildItemBase(absence, absence.endedAt), kind: 'return', absence} : [],
  );

const listDepartureItems = ({departedResidents}: EventSources): HandoverItem[] =>
  departedResidents.flatMap(({id, leftAt, status}) =>
    leftAt ? {kind: 'departure', id: 'departure', residentId: id, at: leftAt, status} : [],
  );

/** Lists what has happened from `since` on. A reading or note with an open alert is left to it. */
export const listEventItems = (sources: EventSources, since: Date): HandoverItem[] =>
  [
    ...listDoseItems(sources),
    ...listPrnItems(sources),
    ...listOrderItems(sources),
    ...listReadingItems(sources),
    ...listNoteItems(sources),
    ...listReturnItems(sources),
    ...listDepartureItems(sources),
  ].filter(item => item.at >= since);
