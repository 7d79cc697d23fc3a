import {hasRight, type Role} from '../access/rights';
import {Refusal} from '../calls/refusal';
import type {Member} from '../members/member';
import type {Conversation} from './conversation';

type Participant = Pick<Member, 'id' | 'role' | 'status' | 'residentIds'>;

export type ConversationTerms = Pick<Conversation, 'residentId' | 'familyIds'>;

/** Whether a member of `role` may start a conversation with one of `otherRole`. */
export const canMessageRole = (role: Role, otherRole: Role): boolean => {
  if (role === 'family') {
    return hasRight(otherRole, 'messageFamilies');
  }
  return otherRole !== 'family' || hasRight(role, 'messageFamilies');
};

/** Whether a participant of a direct or group conversation is entitled to it now. */
export const canParticipate = (
  member: Participant,
  {residentId, familyIds}: ConversationTerms,
): boolean => {
  if (member.status !== 'active') {
    return false;
  }
  if (familyIds.includes(member.id)) {
    return (
      member.role === 'family' && residentId !== null && member.residentIds.includes(residentId)
    );
  }
  return familyIds.length > 0 ? hasRight(member.role, 'messageFamilies') : member.role !== 'family';
};

/** Whether the member belongs to the care-team conversation of every resident. */
export const isInEveryCareTeam = (member: Participant | null): boolean =>
  member?.status === 'active' && hasRight(member.role, 'joinCareTeams');

/** The residents whose care-team conversation the member belongs to as family. */
export const listActiveLinks = (member: Participant | null): string[] =>
  member?.status === 'active' && member.role === 'family' ? member.residentIds : [];

/** Returns the terms of a conversation that `opener` starts with `others`, or throws a Refusal. */
export const resolveConversationTerms = (
  opener: Participant,
  others: Participant[],
  residentId: string | null,
): ConversationTerms => {
  const participants = [opener, ...others];
  const familyIds = participants.filter(({role}) => role === 'family').map(({id}) => id);
  const terms = {residentId, familyIds};

  if (!others.every(other => canMessageRole(opener.role, other.role))) {
    throw new Refusal('permission-denied', 'recipientNotAllowed', {field: 'memberIds'});
  }
  if (familyIds.length > 0 && residentId === null) {
    throw new Refusal('invalid-argument', 'conversationNeedsResident', {field: 'residentId'});
  }
  if (!participants.every(participant => canParticipate(participant, terms))) {
    throw new Refusal('permission-denied', 'recipientNotAllowed', {field: 'memberIds'});
  }
  return terms;
};
