import {z} from 'zod';

import {defineMemberCall} from '../calls/call';
import {
  dateField,
  defineText,
  emptyObject,
  idField,
  MAX_BODY_LENGTH,
  nameField,
} from '../calls/fields';
import {normalizeDigits} from '../text/numbers';
import {isPhoneNumber} from './phone';
import {RESIDENT_STATUSES, RESUSCITATION_WISHES} from './resident';

const MAX_LOCATION_LENGTH = 40;
const MAX_ALLERGY_COUNT = 50;
const MAX_RELATIONSHIP_LENGTH = 60;
const MAX_PHONE_LENGTH = 30;

export const MAX_CONTACT_COUNT = 10;

const contactSchema = z.object({
  name: nameField,
  relationship: defineText(MAX_RELATIONSHIP_LENGTH),
  phone: defineText(MAX_PHONE_LENGTH)
    .overwrite(phone => normalizeDigits(phone).trim())
    .refine(phone => phone === '' || isPhoneNumber(phone), {error: 'invalidPhone'}),
});

export const residentProfileSchema = z.object({
  fullName: nameField,
  birthDate: dateField,
  room: defineText(MAX_LOCATION_LENGTH),
  unit: defineText(MAX_LOCATION_LENGTH).optional(),
  allergies: z.array(nameField).max(MAX_ALLERGY_COUNT).optional(),
  allergiesAsked: z.boolean().optional(),
  history: defineText(MAX_BODY_LENGTH).optional(),
  emergencyNotes: defineText(MAX_BODY_LENGTH).optional(),
  contacts: z.array(contactSchema).max(MAX_CONTACT_COUNT).optional(),
  resuscitation: z.enum(RESUSCITATION_WISHES).optional(),
  admittedAt: dateField.optional(),
});

export type ResidentProfile = z.output<typeof residentProfileSchema>;

/** A form holds every field. */
export const profileFormSchema = residentProfileSchema.required();

export const saveResidentCall = defineMemberCall({
  name: 'saveResident',
  right: 'editResidents',
  input: residentProfileSchema.extend({
    residentId: idField.optional(),
    revision: z.int().min(0).optional(),
  }),
  output: z.object({residentId: idField, revision: z.int()}),
});

/** A return to `active` also needs the right to admit residents. */
export const setResidentStatusCall = defineMemberCall({
  name: 'setResidentStatus',
  right: 'editResidents',
  input: z.object({residentId: idField, status: z.enum(RESIDENT_STATUSES)}),
  output: emptyObject,
});

export const setSpo2ScaleCall = defineMemberCall({
  name: 'setSpo2Scale',
  right: 'prescribe',
  input: z.object({residentId: idField, spo2Scale: z.literal([1, 2])}),
  output: emptyObject,
});
