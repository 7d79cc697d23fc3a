import {sortBy} from 'es-toolkit';
import type {Firestore} from 'firebase-admin/firestore';

import type {DoseEvent} from '../../../../domain/doses/dose';
import {queryDosesInPeriod} from '../../../../domain/reports/queries';
import {createRecordLoader, type RecordLoader} from '../createRecordLoader';

export const PRINTED_FIELDS = [
  'prescriptionId',
  'drug',
  'strength',
  'dose',
  'route',
  'scheduledAt',
  'localDate',
  'localTime',
  'state',
  'entries',
] as const;

export type PrintedDose = Pick<DoseEvent, (typeof PRINTED_FIELDS)[number]>;

/** The loader returns a resident's doses in order of time. */
export const createDoseLoader = (firestore: Firestore): RecordLoader<PrintedDose> => {
  const loadDoses = createRecordLoader(firestore, queryDosesInPeriod, PRINTED_FIELDS);
  return async scope => sortBy(await loadDoses(scope), ['localDate', 'localTime', 'drug']);
};
