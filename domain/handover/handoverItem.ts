import {groupBy, sortBy} from 'es-toolkit';

import type {Absence} from '../absences/absence';
import type {Alert} from '../alerts/alert';
import {CRITICAL_ALERT_KINDS} from '../alerts/urgency';
import type {DoseEntry, DoseEvent} from '../doses/dose';
import type {DisplayState} from '../doses/doseTiming';
import type {Note} from '../notes/note';
import type {Prescription} from '../prescriptions/prescription';
import type {PrnEntry} from '../prn/prnEntry';
import type {ResidentStatus} from '../residents/resident';
import type {LocalDate} from '../time/localDate';
import type {VitalReading} from '../vitals/vitalReading';

type ItemContent =
  | {kind: 'alert'; alert: Alert}
  | {kind: 'overdueDoses'; state: DisplayState; scheduledAt: Date; doseCount: number}
  | {kind: 'abnormalReading'; reading: VitalReading}
  | {kind: 'note'; note: Note}
  | {kind: 'dosesNotGiven'; dose: DoseEvent; medicineNames: string[]; entries: DoseEntry[]}
  | {kind: 'prn'; entry: PrnEntry}
  | {kind: 'order'; change: 'new' | 'changed' | 'stopped'; prescription: Prescription}
  | {kind: 'departure'; status: ResidentStatus}
  | {kind: 'admission'; date: LocalDate}
  | {kind: 'return'; absence: Absence}
  | {kind: 'away'; reason: Absence['reason'] | null};

/** One line of a handover. `at` is when it last changed. */
export type HandoverItem = ItemContent & {id: string; residentId: string; at: Date};

/** A resident's items, most urgent first. */
export type ResidentItems = {residentId: string; items: HandoverItem[]};

const KINDS_BY_URGENCY: HandoverItem['kind'][] = [
  'alert',
  'overdueDoses',
  'abnormalReading',
  'note',
  'dosesNotGiven',
  'prn',
  'order',
  'departure',
  'admission',
  'return',
  'away',
];

const getUrgencyRank = (item: HandoverItem): number =>
  item.kind === 'alert' && CRITICAL_ALERT_KINDS.includes(item.alert.kind)
    ? -1
    : KINDS_BY_URGENCY.indexOf(item.kind);

/** Orders residents by their most urgent item. Among equally urgent items, the newest is first. */
export const groupByUrgency = (items: HandoverItem[]): ResidentItems[] => {
  const sorted = sortBy(items, [getUrgencyRank, item => -item.at.getTime()]);
  const itemsByResident = groupBy(sorted, item => item.residentId);
  const residentIds = [...new Set(sorted.map(item => item.residentId))];
  return residentIds.map(residentId => ({residentId, items: itemsByResident[residentId] ?? []}));
};
