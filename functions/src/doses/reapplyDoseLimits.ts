import type {DoseEvent} from '../../../domain/doses/dose';
import {buildDoseAlert} from '../../../domain/doses/doseAlerts';
import {findExcessDoses} from '../../../domain/doses/doseGeneration';
import {queryResidentDoses} from '../../../domain/doses/queries';
import type {Prescription} from '../../../domain/prescriptions/prescription';
import {listDailyTimes} from '../../../domain/prescriptions/regimen';
import {raiseAlert} from '../alerts/raiseAlert';
import {advanceDoses} from './advanceDoses';
import {type DoseChart, replaceDoses} from './doseChart';
import {planOrder, regenerateDoses} from './regenerateDoses';

const reapplyDailyCap = async (
  chart: DoseChart,
  prescription: Prescription,
  dose: DoseEvent,
): Promise<void> => {
  const {changes, facility, now, scope} = chart;
  const residentDoses = await changes.list(
    queryResidentDoses({...scope, localDate: dose.localDate}),
  );
  const doses = residentDoses.filter(({prescriptionId}) => prescriptionId === prescription.id);
  await replaceDoses(chart, findExcessDoses(doses, prescription, facility, now), []);

  const givenCount = doses.filter(({state}) => state === 'given').length;
  if (!prescription.prn && givenCount > listDailyTimes(prescription, facility.slotTimes).length) {
    await raiseAlert(chart, chart.resident, dose.id, buildDoseAlert('doubleDose', dose));
  }
};

/**
 * The order changed while `givenDose` counted as not given, so its day, or a course limited by
 * `doseCount`, may now have the wrong number of doses.
 */
export const reapplyDoseLimits = async (
  chart: DoseChart,
  prescription: Prescription,
  givenDose: DoseEvent,
): Promise<void> => {
  await reapplyDailyCap(chart, prescription, givenDose);
  if (prescription.status === 'active' && prescription.doseCount !== null) {
    await advanceDoses(chart);
    await regenerateDoses(chart, prescription, await planOrder(chart, prescription));
  }
};
