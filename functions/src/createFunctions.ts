import {onSchedule} from 'firebase-functions/v2/scheduler';

import {createCallable} from './calls/createCallable';
import type {Dependencies} from './dependencies';
import {HANDLERS} from './handlers';
import {runScheduledJob} from './job/runScheduledJob';
import {createTrigger} from './triggers/trigger';
import {TRIGGERS} from './triggers/triggers';

const JOB_TIMEOUT_SECONDS = 280;

export const createFunctions = (dependencies: Dependencies): Record<string, unknown> => ({
  ...Object.fromEntries(
    HANDLERS.map(handler => [handler.call.name, createCallable(handler, dependencies)]),
  ),
  ...Object.fromEntries(
    TRIGGERS.map(trigger => [trigger.name, createTrigger(trigger, dependencies)]),
  ),
  scheduledJob: onSchedule(
    {
      schedule: 'every 5 minutes',
      region: dependencies.region,
      memory: '512MiB',
      timeoutSeconds: JOB_TIMEOUT_SECONDS,
    },
    () => runScheduledJob(dependencies),
  ),
});
