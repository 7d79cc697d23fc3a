import type {Role} from '../access/rights';
import {defineCollection, type FacilityDocument} from '../store/collection';
import type {Language} from '../text/language';
import {DAY_MS, getElapsedMs} from '../time/duration';

export const INVITATION_LIFETIME_MS = 14 * DAY_MS;

/** Keeps the custom claims under Firebase's limit of 1,000 bytes. */
export const MAX_LINKED_RESIDENTS = 20;

export type MemberStatus = 'invited' | 'active' | 'deactivated';

export type Member = FacilityDocument & {
  authUserId: string | null;
  displayName: string;
  email: string;
  role: Role;
  status: MemberStatus;
  language: Language;
  /** Empty for every role but family. */
  residentIds: string[];
  invitedAt: Date | null;
};

/** What other members may know of a member. It has no e-mail address and no resident links. */
export type MemberCard = FacilityDocument & Pick<Member, 'displayName' | 'role' | 'status'>;

export type MemberClaims = {
  facilityId: string;
  memberId: string;
  role: Role;
  residentIds?: string[];
};

export const MEMBERS = defineCollection<Member>('members', {
  fields: ['displayName', 'email', 'role', 'status', 'residentIds', 'invitedAt'],
  getLabel: member => member.displayName || member.email,
});

export const MEMBER_CARDS = defineCollection<MemberCard>('memberCards');

export const buildMemberCard = (member: Member): MemberCard => ({
  id: member.id,
  facilityId: member.facilityId,
  displayName: member.displayName,
  role: member.role,
  status: member.status,
});

export const buildClaims = (
  member: Pick<Member, 'id' | 'facilityId' | 'role' | 'residentIds'>,
): MemberClaims => ({
  facilityId: member.facilityId,
  memberId: member.id,
  role: member.role,
  ...(member.role === 'family' && {residentIds: member.residentIds}),
});

export const isInvitationExpired = (member: Member, now: Date): boolean =>
  member.status === 'invited' &&
  member.invitedAt !== null &&
  getElapsedMs(member.invitedAt, now) > INVITATION_LIFETIME_MS;
