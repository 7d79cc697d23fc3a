import {z} from 'zod';

import {defineAccountCall} from '../calls/call';
import {idField, nameField} from '../calls/fields';
import {LANGUAGES} from '../text/language';
import {isKnownTimezone} from '../time/zone';
import {CURRENCIES} from './currencies';
import {DEFAULT_SLOT_TIMES, slotTimesField} from './slots';

export const createFacilityCall = defineAccountCall({
  name: 'createFacility',
  input: z.object({
    name: nameField,
    displayName: nameField,
    timezone: nameField.refine(isKnownTimezone),
    currency: z.enum(CURRENCIES),
    slotTimes: slotTimesField.default(DEFAULT_SLOT_TIMES),
    language: z.enum(LANGUAGES).default('en'),
  }),
  output: z.object({facilityId: idField}),
});
