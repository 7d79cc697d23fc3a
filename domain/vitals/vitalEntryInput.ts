import {z} from 'zod';

import {defineRequiredText, idField, MAX_REASON_LENGTH} from '../calls/fields';
import {baseEntrySchema} from '../entries/entry';
import {findMeasurementProblem} from './measurement';
import {CONSCIOUSNESS_LEVELS} from './news2';
import {VITAL_TYPES} from './vitalTypes';

const MAX_UNIT_LENGTH = 20;

export const vitalEntrySchema = baseEntrySchema
  .extend({
    kind: z.literal('vital'),
    residentId: idField,
    type: z.enum(VITAL_TYPES),
    value1: z.number(),
    value2: z.number().nullish(),
    unit: defineRequiredText(MAX_UNIT_LENGTH).optional(),
  })
  .superRefine((entry, context) => {
    const problem = findMeasurementProblem(entry);
    if (problem) {
      context.addIssue({code: 'custom', path: [problem.field], message: problem.message});
    }
  });

/** Completes a set of readings with oxygen and consciousness. Queue it after those readings. */
export const news2EntrySchema = baseEntrySchema.extend({
  kind: z.literal('news2'),
  residentId: idField,
  readingIds: z.array(z.guid()).max(VITAL_TYPES.length),
  isOnOxygen: z.boolean().nullable(),
  consciousness: z.enum(CONSCIOUSNESS_LEVELS).nullable(),
});

export const vitalStrikeEntrySchema = baseEntrySchema.extend({
  kind: z.literal('vitalStrike'),
  residentId: idField,
  readingId: z.guid(),
  reason: defineRequiredText(MAX_REASON_LENGTH),
});

export type VitalEntryInput =
  | z.input<typeof vitalEntrySchema>
  | z.input<typeof news2EntrySchema>
  | z.input<typeof vitalStrikeEntrySchema>;
