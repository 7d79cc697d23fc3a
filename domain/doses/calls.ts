import {z} from 'zod';

import {defineMemberCall} from '../calls/call';
import {emptyObject} from '../calls/fields';
import {slotTimesField} from '../facility/slots';

export const setSlotTimesCall = defineMemberCall({
  name: 'setSlotTimes',
  right: 'manageFacility',
  isLongRunning: true,
  rateLimit: {callCount: 30, windowMinutes: 60},
  input: z.object({slotTimes: slotTimesField}),
  output: emptyObject,
});
