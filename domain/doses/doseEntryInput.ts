import {z} from 'zod';

import {dateField, defineText, instantField, MAX_REASON_LENGTH} from '../calls/fields';
import {baseEntrySchema} from '../entries/entry';
import {RECORDED_STATES} from './dose';
import {DOSE_ID_PATTERN, parseDoseId} from './doseId';

export const doseEntrySchema = baseEntrySchema
  .extend({
    kind: z.literal('dose'),
    doseEventId: z
      .string()
      .regex(DOSE_ID_PATTERN)
      .refine(id => dateField.safeParse(parseDoseId(id).localDate).success),
    state: z.enum([...RECORDED_STATES, 'due']),
    reason: defineText(MAX_REASON_LENGTH).optional(),
    corrects: z.guid().optional(),
    /** In a correction, `at` is when it was made and this is when the dose was handled. */
    correctedTime: instantField.optional(),
    prescriptionVersion: z.int().min(1).optional(),
  })
  .refine(entry => entry.state !== 'due' || entry.corrects !== undefined, {path: ['state']})
  .refine(entry => entry.corrects !== entry.clientId, {path: ['corrects']});

export type DoseEntryInput = z.input<typeof doseEntrySchema>;

export type ParsedDoseEntry = z.output<typeof doseEntrySchema>;
