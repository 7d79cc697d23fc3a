import type {DoseEvent} from '../../../domain/doses/dose';
import {
  buildDose,
  findOccurrence,
  listDoseWarnings,
  markSuperseded,
} from '../../../domain/doses/doseGeneration';
import {buildServerHold} from '../../../domain/doses/doseState';
import {isOpen} from '../../../domain/doses/doseTiming';
import type {FacilityTimes} from '../../../domain/facility/facility';
import type {Prescription} from '../../../domain/prescriptions/prescription';
import {appendDoseEntry, type DoseChart, replaceDoses} from './doseChart';
import {markStopped} from './regenerateDoses';

const applyCurrentOrder = (
  dose: DoseEvent,
  order: Prescription,
  facility: FacilityTimes,
): DoseEvent => {
  const {scheduledAt, entries} = dose;
  const occurrence = findOccurrence(order, dose, facility);
  if (dose.state === 'due' && occurrence && scheduledAt > order.orderedAt) {
    return {...buildDose(order, {...occurrence, scheduledAt}, facility), entries};
  }
  return {
    ...(dose.prescriptionVersion === order.version ? dose : markSuperseded(dose, order)),
    warnings: listDoseWarnings(order, dose.orderChange),
    overrideReason: order.overrideReason,
  };
};

/**
 * A stop, an edit and a new allergy skip given doses. This applies them to `dose` after a
 * correction has made it due, refused or held.
 */
export const reopenDose = async (
  chart: DoseChart,
  order: Prescription,
  dose: DoseEvent,
): Promise<void> => {
  const {facility, now, resident} = chart;
  if (order.stoppedAt === null) {
    await replaceDoses(chart, [dose], [applyCurrentOrder(dose, order, facility)]);
    return;
  }
  const marked = await markStopped(chart, dose);
  if (isOpen(dose, order.stoppedAt)) {
    const cause = resident.status === 'active' ? 'stopped' : resident.status;
    await appendDoseEntry(chart, marked, buildServerHold(marked, cause, now));
  }
};
