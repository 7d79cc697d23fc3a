import {z} from 'zod';

import {defineMemberCall} from '../calls/call';
import {emptyObject, idField} from '../calls/fields';

export const shareResultCall = defineMemberCall({
  name: 'shareResult',
  right: 'shareResults',
  input: z.object({resultId: idField, sharedWithFamily: z.boolean()}),
  output: emptyObject,
});

/** The handler also applies canWithdrawResult. */
export const withdrawResultCall = defineMemberCall({
  name: 'withdrawResult',
  right: 'readResults',
  input: z.object({resultId: idField}),
  output: emptyObject,
});
