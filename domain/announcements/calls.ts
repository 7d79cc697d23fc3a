import {z} from 'zod';

import {defineMemberCall} from '../calls/call';
import {
  defineRequiredText,
  emptyObject,
  idField,
  MAX_BODY_LENGTH,
  nameField,
} from '../calls/fields';
import {AUDIENCES} from './announcement';

export const postAnnouncementCall = defineMemberCall({
  name: 'postAnnouncement',
  right: 'postAnnouncements',
  rateLimit: {callCount: 60, windowMinutes: 60},
  input: z.object({
    title: nameField,
    body: defineRequiredText(MAX_BODY_LENGTH),
    audience: z.enum(AUDIENCES),
  }),
  output: z.object({announcementId: idField}),
});

export const removeAnnouncementCall = defineMemberCall({
  name: 'removeAnnouncement',
  right: 'postAnnouncements',
  input: z.object({announcementId: idField}),
  output: emptyObject,
});
