import {querySummariesWithWork} from '../../../domain/doses/queries';
import type {Dependencies} from '../dependencies';
import {processJobItems} from '../job/processJobItems';
import {advanceDoses} from './advanceDoses';
import {openDoseChart} from './doseChart';

/** Visits only residents whose `nextJobAt` has passed, so idle homes and history cost nothing. */
export const runDoseJob = (dependencies: Dependencies): Promise<void> =>
  processJobItems(
    dependencies,
    querySummariesWithWork({now: dependencies.clock.getNow()}),
    async (operation, summary) => advanceDoses(await openDoseChart(operation, summary.id)),
  );
