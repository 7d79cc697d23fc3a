import {z} from 'zod';

import {idField, instantField} from '../calls/fields';

/** The fields of every clinical entry. Each kind extends it with a literal `kind`. */
export const baseEntrySchema = z.object({
  clientId: z.guid(),
  at: instantField,
  /** The member who queued the entry, when a colleague submits it as their own. */
  firstRecordedBy: idField.optional(),
});

export type BaseEntry = z.output<typeof baseEntrySchema>;
