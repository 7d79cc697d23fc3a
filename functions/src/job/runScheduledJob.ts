import type {Dependencies} from '../dependencies';
import {runDoseJob} from '../doses/runDoseJob';
import {logFailure} from '../logFailure';
import {runWitnessJob} from '../stock/runWitnessJob';
import {JOB_SOURCE} from './processJobItems';

const JOB_STEPS = [runDoseJob, runWitnessJob];

/** The schedule, the dev timer and the tests all call this. It is safe to repeat or skip. */
export const runScheduledJob = async (dependencies: Dependencies): Promise<void> => {
  for (const runStep of JOB_STEPS) {
    await runStep(dependencies).catch(error => logFailure(JOB_SOURCE.action, error));
  }
};
