import {isEqual, pick, union, without, xor} from 'es-toolkit';
import {FieldValue} from 'firebase-admin/firestore';

import type {Member} from '../../../domain/members/member';
import {CONVERSATIONS, getCareTeamConversationId} from '../../../domain/messages/conversation';
import {
  canParticipate,
  isInEveryCareTeam,
  listActiveLinks,
} from '../../../domain/messages/membership';
import {
  queryCareTeamConversations,
  queryConversationsByParticipant,
} from '../../../domain/messages/queries';
import type {ChangeSet} from '../store/changeSet';
import {lockRoster, ROSTERS} from './roster';

const ACCESS_FIELDS = ['role', 'status', 'residentIds'] as const;

/** A field transform keeps the commit small, and cannot conflict with an arriving message. */
const setMembership = (
  changes: ChangeSet,
  conversationId: string,
  memberId: string,
  isMember: boolean,
): void =>
  changes.transform(CONVERSATIONS, conversationId, {
    memberIds: isMember ? FieldValue.arrayUnion(memberId) : FieldValue.arrayRemove(memberId),
  });

const syncCareTeams = async (
  changes: ChangeSet,
  previous: Member | null,
  member: Member,
): Promise<void> => {
  const isInEvery = isInEveryCareTeam(member);
  const linkedIds = listActiveLinks(member).map(getCareTeamConversationId);
  const affectedIds =
    isInEvery === isInEveryCareTeam(previous)
      ? xor(linkedIds, listActiveLinks(previous).map(getCareTeamConversationId))
      : await changes.listStoredIds(queryCareTeamConversations(member));

  for (const id of affectedIds) {
    setMembership(changes, id, member.id, isInEvery || linkedIds.includes(id));
  }
};

const syncDirectAndGroups = async (changes: ChangeSet, member: Member): Promise<void> => {
  const conversations = await changes.list(
    queryConversationsByParticipant({facilityId: member.facilityId, memberId: member.id}),
  );
  for (const conversation of conversations) {
    const isMember = canParticipate(member, conversation);
    if (isMember !== conversation.memberIds.includes(member.id)) {
      setMembership(changes, conversation.id, member.id, isMember);
    }
  }
};

/** Adds the member to, or removes them from, each conversation that their change affects. */
export const syncConversationMembers = async (
  changes: ChangeSet,
  previous: Member | null,
  member: Member,
): Promise<void> => {
  if (previous && isEqual(pick(previous, ACCESS_FIELDS), pick(member, ACCESS_FIELDS))) {
    return;
  }
  const roster = await lockRoster(changes, member.facilityId);
  changes.save(ROSTERS, {
    ...roster,
    staffIds: isInEveryCareTeam(member)
      ? union(roster.staffIds, [member.id])
      : without(roster.staffIds, member.id),
  });
  await Promise.all([
    syncCareTeams(changes, previous, member),
    syncDirectAndGroups(changes, member),
  ]);
};
