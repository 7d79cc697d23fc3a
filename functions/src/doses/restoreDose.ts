import {Refusal} from '../../../domain/calls/refusal';
import type {DoseEvent} from '../../../domain/doses/dose';
import {buildDose} from '../../../domain/doses/doseGeneration';
import {parseDoseId} from '../../../domain/doses/doseId';
import {
  buildVersionId,
  type Prescription,
  PRESCRIPTION_VERSIONS,
} from '../../../domain/prescriptions/prescription';
import {getFirstDoseOccurrence, listOccurrences} from '../../../domain/prescriptions/regimen';
import {type DoseChart, replaceDoses} from './doseChart';

/** Stages a deleted dose again, from the latest version of its order that scheduled it. */
export const restoreDose = async (
  chart: DoseChart,
  prescription: Prescription,
  doseId: string,
): Promise<DoseEvent> => {
  const {changes, facility} = chart;
  const {localDate, key} = parseDoseId(doseId);

  for (let version = prescription.version; version >= 1; version -= 1) {
    const order = await changes.get(
      PRESCRIPTION_VERSIONS,
      buildVersionId(prescription.id, version),
    );
    const occurrences = order
      ? [
          getFirstDoseOccurrence(order, facility.timezone),
          ...listOccurrences(order, localDate, facility),
        ]
      : [];
    const occurrence = occurrences.find(
      candidate => candidate?.key === key && candidate.localDate === localDate,
    );
    if (order && occurrence) {
      const dose = buildDose({...order, id: prescription.id}, occurrence, facility);
      await replaceDoses(chart, [], [dose]);
      return dose;
    }
  }
  throw new Refusal('invalid-argument', 'notFound', {field: 'doseEventId'});
};
