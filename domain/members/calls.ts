import {z} from 'zod';

import {ROLES} from '../access/rights';
import {defineAccountCall, defineMemberCall} from '../calls/call';
import {
  defineText,
  emailField,
  emptyObject,
  idField,
  MAX_NAME_LENGTH,
  nameField,
} from '../calls/fields';
import {LANGUAGES} from '../text/language';
import {MAX_LINKED_RESIDENTS} from './member';

const INVITATION_RATE_LIMIT = {callCount: 300, windowMinutes: 60};

const residentIdsField = z.array(idField).max(MAX_LINKED_RESIDENTS);

export const inviteMemberCall = defineMemberCall({
  name: 'inviteMember',
  right: 'manageMembers',
  rateLimit: INVITATION_RATE_LIMIT,
  input: z.object({
    email: emailField,
    role: z.enum(ROLES),
    displayName: defineText(MAX_NAME_LENGTH).default(''),
    residentIds: residentIdsField.default([]),
    language: z.enum(LANGUAGES).optional(),
  }),
  output: z.object({memberId: idField}),
});

export const resendInviteCall = defineMemberCall({
  name: 'resendInvite',
  right: 'manageMembers',
  rateLimit: INVITATION_RATE_LIMIT,
  input: z.object({memberId: idField}),
  output: emptyObject,
});

export const withdrawInviteCall = defineMemberCall({
  name: 'withdrawInvite',
  right: 'manageMembers',
  input: z.object({memberId: idField}),
  output: emptyObject,
});

export const updateMemberCall = defineMemberCall({
  name: 'updateMember',
  right: 'manageMembers',
  input: z.object({
    memberId: idField,
    role: z.enum(ROLES).optional(),
    status: z.enum(['active', 'deactivated']).optional(),
    residentIds: residentIdsField.optional(),
  }),
  output: emptyObject,
});

const invitationSchema = z.object({
  memberId: idField,
  facilityName: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
  isExpired: z.boolean(),
});

export type Invitation = z.output<typeof invitationSchema>;

export const listInvitesCall = defineAccountCall({
  name: 'listInvites',
  input: emptyObject,
  output: z.object({invitations: z.array(invitationSchema)}),
});

export const acceptInviteCall = defineAccountCall({
  name: 'acceptInvite',
  input: z.object({
    memberId: idField,
    displayName: nameField.optional(),
    language: z.enum(LANGUAGES).optional(),
  }),
  output: z.object({facilityId: idField}),
});

/** Rewrites the caller's custom claims from their member document. */
export const syncClaimsCall = defineAccountCall({
  name: 'syncClaims',
  input: emptyObject,
  output: emptyObject,
});
