import type {DoseEvent} from '../doses/dose';
import type {PrnEntry} from '../prn/prnEntry';
import type {GivenDose} from './orderChecks';

/** Merges the results of queryLastGivenDose and queryLastPrnEntry. */
export const listGivenDoses = (doses: DoseEvent[], prnEntries: PrnEntry[]): GivenDose[] => [
  ...doses.flatMap(({prescriptionId, recordedAt}) =>
    recordedAt ? [{prescriptionId, at: recordedAt}] : [],
  ),
  ...prnEntries,
];
