import {sortBy} from 'es-toolkit';
import type {Firestore} from 'firebase-admin/firestore';

import type {DoseEvent} from '../../../../domain/doses/dose';
import type {Period} from '../../../../domain/reports/period';
import {queryDosesInPeriod} from '../../../../domain/reports/queries';
import type {ResidentScope} from '../../../../domain/store/query';
import {readAll} from '../../store/reads';

const PRINTED_FIELDS = [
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

/** Returns the resident's doses in order of time. */
export const loadDoses = async (
  firestore: Firestore,
  scope: ResidentScope & Period,
): Promise<PrintedDose[]> => {
  const doses = await readAll(firestore, queryDosesInPeriod(scope), PRINTED_FIELDS);
  return sortBy(doses, ['localDate', 'localTime', 'drug']);
};
