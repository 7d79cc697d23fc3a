import type {DoseEvent} from '../../../domain/doses/dose';
import {buildDoseAlert} from '../../../domain/doses/doseAlerts';
import {findOccurrence} from '../../../domain/doses/doseGeneration';
import {isTooSoon, listRelatedOrders} from '../../../domain/prescriptions/orderChecks';
import type {OrderWarning, Prescription} from '../../../domain/prescriptions/prescription';
import {queryActivePrescriptions} from '../../../domain/prescriptions/queries';
import {sortDoses} from '../../../domain/round/round';
import {getElapsedMs} from '../../../domain/time/duration';
import {raiseAlert} from '../alerts/raiseAlert';
import {type DoseChart, replaceDoses} from '../doses/doseChart';
import {listOrderDoses} from '../doses/regenerateDoses';

/** Repeats the "too soon" check of `order`'s current version with a dose that it did not see. */
const recheckFirstDose = async (
  chart: DoseChart,
  order: Prescription,
  lastGivenAt: Date,
): Promise<void> => {
  const doses = sortDoses(await listOrderDoses(chart, order));
  const dose = doses.find(({prescriptionVersion}) => prescriptionVersion === order.version);
  if (!dose || dose.warnings.some(({kind}) => kind === 'tooSoon')) {
    return;
  }
  const gapMs = Math.abs(getElapsedMs(lastGivenAt, dose.scheduledAt));
  if (isTooSoon(order, gapMs, chart.facility)) {
    const warnings: OrderWarning[] = [...dose.warnings, {kind: 'tooSoon', lastGivenAt}];
    await replaceDoses(chart, [dose], [{...dose, warnings, overrideReason: null}]);
    await raiseAlert(chart, chart.resident, dose.id, buildDoseAlert('doubleDose', dose));
  }
};

/** Call it when `dose` is recorded as given after an edit of `order`, which may have moved it. */
export const recheckEditedOrder = async (
  chart: DoseChart,
  order: Prescription,
  dose: DoseEvent,
  givenAt: Date,
): Promise<void> => {
  if (!findOccurrence(order, dose, chart.facility)) {
    await recheckFirstDose(chart, order, givenAt);
  }
};

/** If `order` is stopped, rechecks the orders of the same ingredient saved since the stop or the dose. */
export const recheckReplacementOrders = async (
  chart: DoseChart,
  order: Prescription,
  givenAt: Date,
): Promise<void> => {
  if (order.stoppedAt === null) {
    return;
  }
  const activeOrders = await chart.changes.list(queryActivePrescriptions(chart.scope));
  for (const related of listRelatedOrders(order.drug, activeOrders)) {
    if (related.orderedAt >= order.stoppedAt || related.orderedAt >= givenAt) {
      await recheckFirstDose(chart, related, givenAt);
    }
  }
};
