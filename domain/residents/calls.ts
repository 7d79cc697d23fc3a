import {z} from 'zod';

import {defineMemberCall} from '../calls/call';
import {dateField, defineText, idField, MAX_BODY_LENGTH, nameField} from '../calls/fields';

const MAX_LOCATION_LENGTH = 40;
const MAX_ALLERGY_COUNT = 50;

export const residentProfileSchema = z.object({
  fullName: nameField,
  birthDate: dateField,
  room: defineText(MAX_LOCATION_LENGTH),
  unit: defineText(MAX_LOCATION_LENGTH).optional(),
  allergies: z.array(nameField).max(MAX_ALLERGY_COUNT).optional(),
  allergiesAsked: z.boolean().optional(),
  history: defineText(MAX_BODY_LENGTH).optional(),
  emergencyNotes: defineText(MAX_BODY_LENGTH).optional(),
  admittedAt: dateField.optional(),
});

export type ResidentProfile = z.output<typeof residentProfileSchema>;

export const saveResidentCall = defineMemberCall({
  name: 'saveResident',
  right: 'editResidents',
  input: residentProfileSchema.extend({
    residentId: idField.optional(),
    revision: z.int().min(0).optional(),
  }),
  output: z.object({residentId: idField, revision: z.int()}),
});
