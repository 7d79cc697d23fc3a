import {z} from 'zod';

import {defineMemberCall} from '../calls/call';
import {emptyObject, idField} from '../calls/fields';
import {ABSENCE_REASONS} from './absence';

export const setResidentAwayCall = defineMemberCall({
  name: 'setResidentAway',
  right: 'editResidents',
  input: z.object({
    residentId: idField,
    isAway: z.boolean(),
    reason: z.enum(ABSENCE_REASONS).default('leave'),
  }),
  output: emptyObject,
});
