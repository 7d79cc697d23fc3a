import {partition} from 'es-toolkit';

import type {DoseEvent, HoldCause} from '../../../domain/doses/dose';
import {buildDose, getHorizonDate, planSchedule} from '../../../domain/doses/doseGeneration';
import {addEntries, buildServerHold} from '../../../domain/doses/doseState';
import {isFutureDue} from '../../../domain/doses/doseTiming';
import {queryPrescriptionDoses} from '../../../domain/doses/queries';
import {type Prescription, PRESCRIPTIONS} from '../../../domain/prescriptions/prescription';
import {addDays} from '../../../domain/time/localDate';
import {getLocalDate} from '../../../domain/time/zone';
import {
  appendDoseEntry,
  type DoseChart,
  getSummary,
  replaceDoses,
  updateSummary,
} from './doseChart';

const EARLIEST_DATE = '0000-01-01';

/** Lists doses from yesterday on. A counted course needs all of its doses. */
const listAffectedDoses = (
  {changes, facility, now}: DoseChart,
  prescription: Prescription,
): Promise<DoseEvent[]> => {
  const yesterday = addDays(getLocalDate(now, facility.timezone), -1);
  const fromDate = prescription.doseCount === null ? yesterday : EARLIEST_DATE;
  return changes.list(
    queryPrescriptionDoses({facilityId: facility.id, prescriptionId: prescription.id, fromDate}),
  );
};

/**
 * Stages `prescription` and replaces its future due doses. Requires advanceDoses first.
 * Returns the prescription as staged.
 */
export const regenerateDoses = async (
  chart: DoseChart,
  prescription: Prescription,
): Promise<Prescription> => {
  const {changes, facility, now} = chart;
  const doses = await listAffectedDoses(chart, prescription);
  const [futureDoses, retainedDoses] = partition(doses, dose => isFutureDue(dose, now));
  const {occurrences, lastDoseAt} = planSchedule({
    regimen: prescription,
    facility,
    now,
    retainedDoses,
  });
  const staged = {...prescription, lastDoseAt};
  changes.save(PRESCRIPTIONS, staged);

  const horizonDate = getHorizonDate(now, facility.timezone);
  const generated = occurrences
    .filter(occurrence => occurrence.localDate <= horizonDate)
    .map(occurrence => buildDose(staged, occurrence, facility))
    // A future dose has entries if one was recorded by mistake and retracted.
    .map(dose => addEntries(dose, futureDoses.find(({id}) => id === dose.id)?.entries ?? []));
  await replaceDoses(chart, futureDoses, generated);

  const superseded = retainedDoses.filter(
    dose => dose.state === 'due' && dose.prescriptionVersion !== staged.version,
  );
  await replaceDoses(
    chart,
    superseded,
    superseded.map(dose => ({...dose, orderChange: 'superseded'})),
  );

  if (!staged.prn && (await getSummary(chart)).generatedThrough === null) {
    await updateSummary(chart, {generatedThrough: horizonDate});
  }
  return staged;
};

/** Deletes an order's future due doses and holds its open ones. Requires advanceDoses first. */
export const closeDoses = async (
  chart: DoseChart,
  prescription: Prescription,
  cause: HoldCause,
): Promise<void> => {
  const dueDoses = (await listAffectedDoses(chart, prescription)).filter(
    dose => dose.state === 'due',
  );
  const [futureDoses, openDoses] = partition(dueDoses, dose => isFutureDue(dose, chart.now));
  await replaceDoses(chart, futureDoses, []);
  for (const dose of openDoses) {
    await appendDoseEntry(chart, dose, buildServerHold(dose, cause, chart.now));
  }
};
