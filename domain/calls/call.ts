import type {z} from 'zod';

import type {Right} from '../access/rights';
import {Refusal} from './refusal';

export type RateLimit = {callCount: number; windowMinutes: number};

/** The contract of one callable function, shared by its form and its handler. */
export type Call<Input extends z.ZodType = z.ZodType, Output extends z.ZodType = z.ZodType> = {
  name: string;
  input: Input;
  output: Output;
  /** Counted per facility. */
  rateLimit?: RateLimit;
  /** Raises the memory limit and the timeout, for documents and imports. */
  isLongRunning?: boolean;
};

/** A call that only an active member with `right` may make. */
export type MemberCall<
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
> = Call<Input, Output> & {right: Right};

export const LONG_RUNNING_TIMEOUT_SECONDS = 300;

export const defineMemberCall = <Input extends z.ZodType, Output extends z.ZodType>(
  call: MemberCall<Input, Output>,
): MemberCall<Input, Output> => call;

/** Defines a call for a signed-in account that may not belong to a facility yet. */
export const defineAccountCall = <Input extends z.ZodType, Output extends z.ZodType>(
  call: Call<Input, Output>,
): Call<Input, Output> => call;

/** Parses `value`, or throws an invalid-argument Refusal that names the first invalid field. */
export const parseInput = <Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> => {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  throw new Refusal('invalid-argument', issue?.message ?? 'invalid', {
    field: issue?.path.join('.'),
  });
};
