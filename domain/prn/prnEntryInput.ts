import {z} from 'zod';

import {defineRequiredText, defineText, idField, MAX_REASON_LENGTH} from '../calls/fields';
import {baseEntrySchema} from '../entries/entry';
import {type Medicine, pickMedicine, type Prescription} from '../prescriptions/prescription';
import {getLocalDate} from '../time/zone';
import {PRN_EFFECTS, type PrnEntry} from './prnEntry';

export const prnReasonsSchema = z.object({
  reason: defineRequiredText(MAX_REASON_LENGTH),
  overrideReason: defineText(MAX_REASON_LENGTH).optional(),
});

export const prnEntrySchema = baseEntrySchema.extend({
  ...prnReasonsSchema.shape,
  kind: z.literal('prn'),
  prescriptionId: idField,
  prescriptionVersion: z.int().min(1).optional(),
});

export const prnEffectSchema = baseEntrySchema.extend({
  kind: z.literal('prnEffect'),
  prescriptionId: idField,
  prnEntryId: z.guid(),
  effect: z.enum(PRN_EFFECTS),
});

export const prnRetractionSchema = baseEntrySchema.extend({
  kind: z.literal('prnRetraction'),
  prescriptionId: idField,
  prnEntryId: z.guid(),
});

export type PrnEntryInput = z.input<
  typeof prnEntrySchema | typeof prnEffectSchema | typeof prnRetractionSchema
>;

type PrnRecording = Pick<
  PrnEntry,
  'at' | 'receivedAt' | 'memberId' | 'memberName' | 'firstRecordedByName'
>;

/** Builds the record of a dose given under `order`, for the server and for a queued entry. */
export const buildPrnEntry = (
  input: Omit<z.output<typeof prnEntrySchema>, 'at'>,
  order: Medicine & Pick<Prescription, 'facilityId' | 'residentId' | 'version'>,
  recording: PrnRecording,
  timezone: string,
): PrnEntry => ({
  ...pickMedicine(order),
  ...recording,
  id: input.clientId,
  facilityId: order.facilityId,
  residentId: order.residentId,
  prescriptionId: input.prescriptionId,
  prescriptionVersion: order.version,
  localDate: getLocalDate(recording.at, timezone),
  reason: input.reason,
  overrideReason: input.overrideReason || null,
  effect: null,
  effectAt: null,
  effectByName: null,
  retractedAt: null,
  retractedByName: null,
});
