import {type CallableFunction, HttpsError, onCall} from 'firebase-functions/v2/https';

import {LONG_RUNNING_TIMEOUT_SECONDS} from '../../../domain/calls/call';
import {Refusal} from '../../../domain/calls/refusal';
import type {Dependencies} from '../dependencies';
import {logFailure} from '../logFailure';
import type {Handler} from './handler';

const LONG_RUNNING_OPTIONS = {
  memory: '1GiB',
  timeoutSeconds: LONG_RUNNING_TIMEOUT_SECONDS,
  concurrency: 2,
} as const;

export const createCallable = (
  {call, run}: Handler,
  dependencies: Dependencies,
): CallableFunction<unknown, Promise<unknown>> =>
  onCall(
    {region: dependencies.region, ...(call.isLongRunning && LONG_RUNNING_OPTIONS)},
    async ({data, auth}) => {
      try {
        return await run(data, auth && {...auth.token, uid: auth.uid}, dependencies);
      } catch (error) {
        if (error instanceof Refusal) {
          throw new HttpsError(error.code, error.message, {...error.details, reason: error.reason});
        }
        logFailure(call.name, error);
        throw new HttpsError('internal', `${call.name} failed`, {reason: 'unknown'});
      }
    },
  );
