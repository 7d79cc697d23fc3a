import {z} from 'zod';

import {defineMemberCall} from '../calls/call';
import {idField} from '../calls/fields';

export const MAX_ENTRIES_PER_CALL = 500;

const entryResultSchema = z.object({
  clientId: z.string(),
  outcome: z.enum(['saved', 'duplicate', 'conflict', 'rejected']),
  reason: z.string().optional(),
});

export type EntryResult = z.output<typeof entryResultSchema>;

export const submitEntriesCall = defineMemberCall({
  name: 'submitEntries',
  // Each entry's right and shape are checked on their own, so one refusal holds up no other.
  right: 'useApp',
  input: z.object({
    entries: z.array(z.looseObject({clientId: z.string().max(100)})).max(MAX_ENTRIES_PER_CALL),
    /** Whose entries these are. Guards against a change of user while a batch is in flight. */
    authorId: idField.optional(),
  }),
  output: z.object({results: z.array(entryResultSchema)}),
});
