import {
  DOSE_ENTRIES,
  DOSE_EVENTS,
  type DoseEntry,
  type DoseEvent,
} from '../../../domain/doses/dose';
import {addEntries} from '../../../domain/doses/doseState';
import {
  addToSummary,
  DOSE_SUMMARIES,
  type DoseSummary,
  pruneSummary,
  removeFromSummary,
} from '../../../domain/doses/doseSummary';
import {getNextJobTime} from '../../../domain/doses/nextJobTime';
import {FACILITIES} from '../../../domain/facility/facility';
import {type Resident, RESIDENTS} from '../../../domain/residents/resident';
import type {ResidentScope} from '../../../domain/store/query';
import {getLocalDate} from '../../../domain/time/zone';
import {type FacilityOperation, requireDocument} from '../store/operation';

/** An operation that holds the optimistic lock on one resident's medication. */
export type DoseChart = FacilityOperation & {resident: Resident; scope: ResidentScope};

export const createDoseSummary = ({changes}: FacilityOperation, resident: Resident): void =>
  changes.save(DOSE_SUMMARIES, {
    id: resident.id,
    facilityId: resident.facilityId,
    isActive: true,
    days: {},
    generatedThrough: null,
    nextJobAt: null,
    hasStaleSlotTimes: false,
    revision: 1,
  });

export const getSummary = (chart: DoseChart): Promise<DoseSummary> =>
  requireDocument(chart, DOSE_SUMMARIES, chart.resident.id);

/** Stages the summary with `patch`, and derives its other fields from `chart.resident`. */
export const updateSummary = async (
  chart: DoseChart,
  patch: Partial<Pick<DoseSummary, 'days' | 'generatedThrough' | 'hasStaleSlotTimes'>> = {},
): Promise<void> => {
  const {changes, resident, facility, now} = chart;
  const summary = {...(await getSummary(chart)), ...patch};
  changes.save(DOSE_SUMMARIES, {
    ...summary,
    isActive: resident.status === 'active',
    days: pruneSummary(summary.days, getLocalDate(now, facility.timezone)),
    nextJobAt: summary.hasStaleSlotTimes
      ? now
      : getNextJobTime(summary, resident.awaySince, facility.timezone),
    revision: summary.revision + 1,
  });
};

/**
 * Every change to a resident's medication rewrites their summary, so two concurrent changes
 * conflict and one retries. Open the chart before reading prescriptions or doses.
 */
export const openDoseChart = async (
  operation: FacilityOperation,
  residentId: string,
): Promise<DoseChart> => {
  // The facility is read again with the lock, in case its slot times have just changed.
  const [resident, facility] = await Promise.all([
    requireDocument(operation, RESIDENTS, residentId),
    operation.changes.get(FACILITIES, operation.facility.id),
    operation.changes.get(DOSE_SUMMARIES, residentId),
  ]);
  const chart = {
    ...operation,
    facility: facility ?? operation.facility,
    resident,
    scope: {facilityId: resident.facilityId, residentId},
  };
  await updateSummary(chart);
  return chart;
};

/** The one way to change doses: `previous` are replaced by `next`, and the summary follows. */
export const replaceDoses = async (
  chart: DoseChart,
  previous: DoseEvent[],
  next: DoseEvent[],
): Promise<void> => {
  previous.forEach(dose => chart.changes.remove(DOSE_EVENTS, dose.id));
  next.forEach(dose => chart.changes.save(DOSE_EVENTS, dose));

  const {days} = await getSummary(chart);
  const withoutPrevious = previous.reduce(removeFromSummary, days);
  await updateSummary(chart, {days: next.reduce(addToSummary, withoutPrevious)});
};

/** Stages an entry and the state that follows from it. Returns the updated dose. */
export const appendDoseEntry = async (
  chart: DoseChart,
  dose: DoseEvent,
  entry: DoseEntry,
): Promise<DoseEvent> => {
  chart.changes.save(DOSE_ENTRIES, {
    ...entry,
    ...chart.scope,
    doseEventId: dose.id,
    prescriptionId: dose.prescriptionId,
  });
  const updated = addEntries(dose, [entry]);
  await replaceDoses(chart, [dose], [updated]);
  return updated;
};
