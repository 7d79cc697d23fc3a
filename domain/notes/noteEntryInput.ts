import {z} from 'zod';

import {defineRequiredText, idField, MAX_BODY_LENGTH} from '../calls/fields';
import {baseEntrySchema} from '../entries/entry';
import {NOTE_KINDS} from './note';

export const noteContentSchema = z.object({
  noteKind: z.enum(NOTE_KINDS),
  body: defineRequiredText(MAX_BODY_LENGTH),
  isEscalated: z.boolean().optional(),
});

export type NoteContent = z.input<typeof noteContentSchema>;

export const noteEntrySchema = baseEntrySchema.extend({
  kind: z.literal('note'),
  residentId: idField,
  ...noteContentSchema.shape,
});

export const noteEditEntrySchema = baseEntrySchema.extend({
  kind: z.literal('noteEdit'),
  residentId: idField,
  noteId: z.guid(),
  ...noteContentSchema.omit({noteKind: true}).shape,
});

export type NoteEntryInput = z.input<typeof noteEntrySchema> | z.input<typeof noteEditEntrySchema>;
