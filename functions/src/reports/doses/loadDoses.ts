import {sortBy} from 'es-toolkit';

import type {DoseEvent} from '../../../../domain/doses/dose';
import {queryDosesInPeriod, queryFacilityDosesInPeriod} from '../../../../domain/reports/queries';
import {readRecords, type ResidentBatch} from '../readRecords';

export const PRINTED_FIELDS = [
  'residentId',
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

/** Returns the batch's doses in order of time. */
export const loadDoses = async (batch: ResidentBatch): Promise<PrintedDose[]> => {
  const doses = await readRecords(batch, {
    queryResident: queryDosesInPeriod,
    queryFacility: queryFacilityDosesInPeriod,
    fields: PRINTED_FIELDS,
  });
  return sortBy(doses, ['localDate', 'localTime', 'drug']);
};
