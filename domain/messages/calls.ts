import {z} from 'zod';

import {ROLES} from '../access/rights';
import {defineMemberCall} from '../calls/call';
import {idField} from '../calls/fields';

const MAX_RECIPIENT_COUNT = 30;

/** Returns the conversation of these members about this resident, and creates it if it is new. */
export const openConversationCall = defineMemberCall({
  name: 'openConversation',
  right: 'useApp',
  rateLimit: {callCount: 2000, windowMinutes: 60},
  input: z.object({
    memberIds: z.array(idField).min(1, {error: 'recipientRequired'}).max(MAX_RECIPIENT_COUNT),
    residentId: idField.nullable().default(null),
  }),
  output: z.object({conversationId: idField}),
});

const contactSchema = z.object({id: idField, displayName: z.string(), role: z.enum(ROLES)});

export type Contact = z.output<typeof contactSchema>;

/** Lists whom the caller may write to. Relatives are listed only for a `residentId`. */
export const listContactsCall = defineMemberCall({
  name: 'listContacts',
  right: 'useApp',
  input: z.object({residentId: idField.nullable().default(null)}),
  output: z.object({contacts: z.array(contactSchema)}),
});
