import {groupBy, once, sortBy} from 'es-toolkit';
import type {Firestore} from 'firebase-admin/firestore';

import type {DoseEvent} from '../../../../domain/doses/dose';
import type {Period} from '../../../../domain/reports/period';
import {queryDosesInPeriod, queryFacilityDosesInPeriod} from '../../../../domain/reports/queries';
import type {FacilityScope} from '../../../../domain/store/query';
import {readAll} from '../../store/reads';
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

const sortByTime = (doses: PrintedDose[]): PrintedDose[] =>
  sortBy(doses, ['localDate', 'localTime', 'drug']);

/** The loader returns a resident's doses in order of time. */
export const createDoseLoader = (firestore: Firestore): RecordLoader<PrintedDose> => {
  const loadDoses = createRecordLoader(firestore, queryDosesInPeriod, PRINTED_FIELDS);
  return async scope => sortByTime(await loadDoses(scope));
};

/** Reads all residents' doses with one query. Use it only if they fit one part of a document. */
export const createFacilityDoseLoader = (
  firestore: Firestore,
  scope: FacilityScope & Period,
): RecordLoader<PrintedDose> => {
  const loadDosesByResident = once(async () => {
    const doses = await readAll(firestore, queryFacilityDosesInPeriod(scope), [
      ...PRINTED_FIELDS,
      'residentId',
    ]);
    return groupBy(doses, dose => dose.residentId);
  });
  return async ({residentId}) => sortByTime((await loadDosesByResident())[residentId] ?? []);
};
