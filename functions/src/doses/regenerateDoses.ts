import {partition} from 'es-toolkit';

import type {DoseEvent, HoldCause} from '../../../domain/doses/dose';
import {buildDose, getHorizonDate, markSuperseded} from '../../../domain/doses/doseGeneration';
import {addEntries, buildServerHold} from '../../../domain/doses/doseState';
import {isFutureDue, mayStillBeGiven} from '../../../domain/doses/doseTiming';
import {queryPrescriptionDoses} from '../../../domain/doses/queries';
import {
  getReplanningStartDate,
  type Replanning,
  replanDoses,
} from '../../../domain/doses/replanning';
import {
  type Prescription,
  PRESCRIPTIONS,
  type Regimen,
} from '../../../domain/prescriptions/prescription';
import {getLocalDate} from '../../../domain/time/zone';
import {
  appendDoseEntry,
  type DoseChart,
  getSummary,
  replaceDoses,
  updateSummary,
} from './doseChart';

type IdentifiedRegimen = Regimen & {id: string};

export const listOrderDoses = (
  {changes, facility, now}: DoseChart,
  order: IdentifiedRegimen,
): Promise<DoseEvent[]> => {
  const fromDate = getReplanningStartDate(order, getLocalDate(now, facility.timezone));
  return changes.list(
    queryPrescriptionDoses({facilityId: facility.id, prescriptionId: order.id, fromDate}),
  );
};

/** Requires advanceDoses first. */
export const planOrder = async (chart: DoseChart, order: IdentifiedRegimen): Promise<Replanning> =>
  replanDoses(order, await listOrderDoses(chart, order), chart.facility, chart.now);

/** Stages `prescription` with the doses of `plan`. Returns the prescription as staged. */
export const regenerateDoses = async (
  chart: DoseChart,
  prescription: Prescription,
  plan: Replanning,
): Promise<Prescription> => {
  const {changes, facility, now} = chart;
  const {occurrences, lastDoseAt, replacedDoses, retainedDoses} = plan;
  const staged = {...prescription, lastDoseAt};
  changes.save(PRESCRIPTIONS, staged);

  const horizonDate = getHorizonDate(now, facility.timezone);
  const generated = occurrences
    .filter(occurrence => occurrence.localDate <= horizonDate)
    .map(occurrence => buildDose(staged, occurrence, facility))
    // A future dose has entries if one was recorded by mistake and retracted.
    .map(dose => addEntries(dose, replacedDoses.find(({id}) => id === dose.id)?.entries ?? []));
  await replaceDoses(chart, replacedDoses, generated);

  const superseded = retainedDoses.filter(
    dose => mayStillBeGiven(dose, now) && dose.prescriptionVersion !== staged.version,
  );
  await replaceDoses(
    chart,
    superseded,
    superseded.map(dose => markSuperseded(dose, staged)),
  );

  if (!staged.prn && (await getSummary(chart)).generatedThrough === null) {
    await updateSummary(chart, {generatedThrough: horizonDate});
  }
  return staged;
};

/** Marks an ungiven dose of a stopped order, so that nobody gives it unawares. */
export const markStopped = async (chart: DoseChart, dose: DoseEvent): Promise<DoseEvent> => {
  const marked: DoseEvent = {...dose, orderChange: 'stopped'};
  await replaceDoses(chart, [dose], [marked]);
  return marked;
};

/** Deletes an order's future due doses and holds its open ones. Requires advanceDoses first. */
export const closeDoses = async (
  chart: DoseChart,
  prescription: Prescription,
  cause: HoldCause,
): Promise<void> => {
  const {now} = chart;
  const doses = (await listOrderDoses(chart, prescription)).filter(dose =>
    mayStillBeGiven(dose, now),
  );
  const [futureDoses, retainedDoses] = partition(doses, dose => isFutureDue(dose, now));
  await replaceDoses(chart, futureDoses, []);
  for (const dose of retainedDoses) {
    const marked = await markStopped(chart, dose);
    if (dose.state === 'due') {
      await appendDoseEntry(chart, marked, buildServerHold(marked, cause, now));
    }
  }
};
