import {buildDoseAlert} from '../../../domain/doses/doseAlerts';
import {isTooSoon, listRelatedOrders} from '../../../domain/prescriptions/orderChecks';
import type {OrderWarning, Prescription} from '../../../domain/prescriptions/prescription';
import {queryActivePrescriptions} from '../../../domain/prescriptions/queries';
import {sortDoses} from '../../../domain/round/round';
import {getElapsedMs} from '../../../domain/time/duration';
import {raiseAlert} from '../alerts/raiseAlert';
import {type DoseChart, replaceDoses} from '../doses/doseChart';
import {listOrderDoses} from '../doses/regenerateDoses';

const recheckFirstDose = async (
  chart: DoseChart,
  order: Prescription,
  lastGivenAt: Date,
): Promise<void> => {
  const [dose] = sortDoses(await listOrderDoses(chart, order));
  if (!dose || dose.warnings.some(({kind}) => kind === 'tooSoon')) {
    return;
  }
  if (isTooSoon(order, getElapsedMs(lastGivenAt, dose.scheduledAt), chart.facility)) {
    const warnings: OrderWarning[] = [...dose.warnings, {kind: 'tooSoon', lastGivenAt}];
    await replaceDoses(chart, [dose], [{...dose, warnings, overrideReason: null}]);
    await raiseAlert(chart, chart.resident, dose.id, buildDoseAlert('doubleDose', dose));
  }
};

/**
 * If `order` was stopped before its dose of `givenAt` synced, later orders of the same ingredient
 * passed their safety check without that dose.
 */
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
    if (related.orderedAt >= order.stoppedAt) {
      await recheckFirstDose(chart, related, givenAt);
    }
  }
};
