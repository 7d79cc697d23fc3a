import type {DoseEvent} from '../../../domain/doses/dose';
import {buildTopUpDoses, getHorizonDate} from '../../../domain/doses/doseGeneration';
import {buildServerHold, isHeldByAbsence} from '../../../domain/doses/doseState';
import {getDisplayState} from '../../../domain/doses/doseTiming';
import {queryOverdueDoses} from '../../../domain/doses/queries';
import {queryActivePrescriptions} from '../../../domain/prescriptions/queries';
import {raiseRecurringAlert} from '../alerts/raiseRecurringAlert';
import {
  appendDoseEntry,
  type DoseChart,
  getSummary,
  replaceDoses,
  updateSummary,
} from './doseChart';
import {planOrder, regenerateDoses} from './regenerateDoses';

const settleOverdueDose = async (chart: DoseChart, dose: DoseEvent): Promise<void> => {
  const {resident, now} = chart;
  if (isHeldByAbsence(dose, resident.awaySince, now)) {
    await appendDoseEntry(chart, dose, buildServerHold(dose, 'away', now));
  } else if (getDisplayState(dose, now) === 'missed') {
    const {localDate, round} = dose;
    await replaceDoses(chart, [dose], [{...dose, state: 'missed'}]);
    await raiseRecurringAlert(chart, resident, `${localDate}_${round}`, {
      kind: 'missedDose',
      details: {localDate, round},
    });
  }
};

const topUpDoses = async (chart: DoseChart): Promise<void> => {
  const {changes, facility, now, scope} = chart;
  const {generatedThrough} = await getSummary(chart);
  const horizonDate = getHorizonDate(now, facility.timezone);
  if (generatedThrough === null || generatedThrough >= horizonDate) {
    return;
  }
  const prescriptions = await changes.list(queryActivePrescriptions(scope));
  const doses = prescriptions.flatMap(prescription =>
    buildTopUpDoses({prescription, facility, now, generatedThrough}),
  );
  await replaceDoses(chart, [], doses);

  const hasScheduledOrder = prescriptions.some(prescription => !prescription.prn);
  await updateSummary(chart, {generatedThrough: hasScheduledOrder ? horizonDate : null});
};

const applySlotTimes = async (chart: DoseChart): Promise<void> => {
  const prescriptions = await chart.changes.list(queryActivePrescriptions(chart.scope));
  for (const prescription of prescriptions.filter(({prn}) => !prn)) {
    await regenerateDoses(chart, prescription, await planOrder(chart, prescription));
  }
  await updateSummary(chart, {hasStaleSlotTimes: false});
};

/**
 * Brings a resident's doses up to the current time: marks the missed, holds those of an absence
 * and generates up to the horizon. Call it before any change to their orders, so that the result
 * does not depend on when the scheduled job last ran.
 */
export const advanceDoses = async (chart: DoseChart): Promise<void> => {
  const {changes, now, scope} = chart;
  const {nextJobAt, hasStaleSlotTimes} = await getSummary(chart);
  if (nextJobAt === null || nextJobAt > now) {
    return;
  }
  for (const dose of await changes.list(queryOverdueDoses({...scope, now}))) {
    await settleOverdueDose(chart, dose);
  }
  await topUpDoses(chart);
  if (hasStaleSlotTimes) {
    await applySlotTimes(chart);
  }
};
