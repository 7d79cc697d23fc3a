import {FunctionsError, httpsCallable} from 'firebase/functions';
import type {z} from 'zod';

import {type Call, LONG_RUNNING_TIMEOUT_SECONDS} from '../../../domain/calls/call';
import {Refusal, type RefusalCode, type RefusalDetails} from '../../../domain/calls/refusal';
import {SECOND_MS} from '../../../domain/time/duration';
import type {Backend} from '../../shared/ports/services';

const DEFAULT_TIMEOUT_SECONDS = 20;

export type CallInput<Input extends z.ZodType> = z.input<Input> & {requestId?: string};

/** An error without a reason code did not come from a handler, so the server was not reached. */
const convertToRefusal = (error: unknown): Refusal => {
  const details = (error instanceof FunctionsError ? error.details : undefined) as
    RefusalDetails | undefined;
  if (!(error instanceof FunctionsError) || typeof details?.reason !== 'string') {
    return new Refusal('unavailable', 'network');
  }
  return new Refusal(error.code.replace('functions/', '') as RefusalCode, details.reason, details);
};

/** Calls a Cloud Function. Every failure is thrown as a Refusal. */
export const callFunction = async <Input extends z.ZodType, Output extends z.ZodType>(
  {functions}: Pick<Backend, 'functions'>,
  call: Call<Input, Output>,
  input: CallInput<Input>,
): Promise<z.output<Output>> => {
  const timeoutSeconds = call.isLongRunning
    ? LONG_RUNNING_TIMEOUT_SECONDS
    : DEFAULT_TIMEOUT_SECONDS;
  const callable = httpsCallable<unknown, z.output<Output>>(functions, call.name, {
    timeout: timeoutSeconds * SECOND_MS,
  });
  try {
    // The SDK would encode an undefined field as null. JSON omits it.
    const {data} = await callable(JSON.parse(JSON.stringify(input)));
    return data;
  } catch (error) {
    throw convertToRefusal(error);
  }
};
