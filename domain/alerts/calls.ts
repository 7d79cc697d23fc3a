import {z} from 'zod';

import {defineMemberCall} from '../calls/call';
import {defineRequiredText, emptyObject, idField, MAX_REASON_LENGTH} from '../calls/fields';

export const closeAlertCall = defineMemberCall({
  name: 'closeAlert',
  right: 'closeAlerts',
  input: z.object({alertId: idField, note: defineRequiredText(MAX_REASON_LENGTH)}),
  output: emptyObject,
});
