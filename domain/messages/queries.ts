import {type Member, MEMBERS} from '../members/member';
import type {FacilityScope, Query, ResidentScope} from '../store/query';
import {type Conversation, CONVERSATIONS} from './conversation';
import {getMessageCollection, type Message} from './message';

type MemberScope = FacilityScope & {memberId: string};

/** The member's conversations that have a message, most recent first. */
export const queryConversations = ({facilityId, memberId}: MemberScope): Query<Conversation> => ({
  collection: CONVERSATIONS,
  filters: [
    ['facilityId', '==', facilityId],
    ['memberIds', 'array-contains', memberId],
    ['lastMessageAt', '>', new Date(0)],
  ],
  orderBy: [['lastMessageAt', 'desc']],
});

/** The direct and group conversations that were opened with the member. */
export const queryConversationsByParticipant = ({
  facilityId,
  memberId,
}: MemberScope): Query<Conversation> => ({
  collection: CONVERSATIONS,
  filters: [
    ['facilityId', '==', facilityId],
    ['participantIds', 'array-contains', memberId],
  ],
});

export const queryCareTeamConversations = ({facilityId}: FacilityScope): Query<Conversation> => ({
  collection: CONVERSATIONS,
  filters: [
    ['facilityId', '==', facilityId],
    ['kind', '==', 'careTeam'],
  ],
});

/** Newest first. */
export const queryMessages = ({conversationId}: {conversationId: string}): Query<Message> => ({
  collection: getMessageCollection(conversationId),
  filters: [],
  orderBy: [['createdAt', 'desc']],
});

export const queryActiveRelatives = ({facilityId, residentId}: ResidentScope): Query<Member> => ({
  collection: MEMBERS,
  filters: [
    ['facilityId', '==', facilityId],
    ['status', '==', 'active'],
    ['residentIds', 'array-contains', residentId],
  ],
});
