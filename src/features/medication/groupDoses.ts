import {groupBy} from 'es-toolkit';

import type {DoseEvent} from '../../../domain/doses/dose';
import type {Resident} from '../../../domain/residents/resident';

export type ResidentDoses = {id: string; resident: Resident; doses: DoseEvent[]};

/** Groups doses in the order of `residents`, and leaves out residents without any. */
export const groupDosesByResident = (
  residents: readonly Resident[],
  doses: DoseEvent[],
): ResidentDoses[] => {
  const dosesByResidentId = groupBy(doses, dose => dose.residentId);
  return residents.flatMap(resident => {
    const residentDoses = dosesByResidentId[resident.id];
    return residentDoses ? [{id: resident.id, resident, doses: residentDoses}] : [];
  });
};
