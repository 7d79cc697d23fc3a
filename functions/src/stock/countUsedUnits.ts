import {sum} from 'es-toolkit';

import type {DoseEntry, DoseEvent} from '../../../domain/doses/dose';
import {listGivenEntries} from '../../../domain/doses/doseState';
import {buildVersionId, PRESCRIPTION_VERSIONS} from '../../../domain/prescriptions/prescription';
import type {Operation} from '../store/operation';

/** Adds up the stock units of a dose's given entries, each by the order version that it names. */
export const countUsedUnits = async ({changes}: Operation, dose: DoseEvent): Promise<number> => {
  const {prescriptionId, unitsPerDose} = dose;
  if (unitsPerDose === null) {
    return 0;
  }
  const getUnits = async ({prescriptionVersion}: DoseEntry): Promise<number> => {
    const versionId = buildVersionId(prescriptionId, prescriptionVersion);
    return (await changes.get(PRESCRIPTION_VERSIONS, versionId))?.unitsPerDose ?? unitsPerDose;
  };
  return sum(await Promise.all(listGivenEntries(dose).map(getUnits)));
};
