import type {DoseSummary} from '../../../domain/doses/doseSummary';
import {querySummariesWithWork} from '../../../domain/doses/queries';
import type {Dependencies} from '../dependencies';
import {processJobItems} from '../job/processJobItems';
import type {FacilityOperation} from '../store/operation';
import {advanceDoses} from './advanceDoses';
import {openDoseChart} from './doseChart';

export const advanceResidentDoses = async (
  operation: FacilityOperation,
  summary: DoseSummary,
): Promise<void> => advanceDoses(await openDoseChart(operation, summary.id));

/** Visits only residents whose `nextJobAt` has passed, so idle homes and history cost nothing. */
export const runDoseJob = (dependencies: Dependencies): Promise<void> =>
  processJobItems(
    dependencies,
    querySummariesWithWork({now: dependencies.clock.getNow()}),
    advanceResidentDoses,
  );
