import {defineCollection, type FacilityDocument} from '../store/collection';
import type {Message} from './message';

export type MessageStamp = Pick<Message, 'id' | 'senderId' | 'createdAt'>;

export type MessagePreview = Pick<Message, 'senderId' | 'senderName' | 'kind' | 'text'>;

export type Conversation = FacilityDocument & {
  kind: 'careTeam' | 'direct' | 'group';
  residentId: string | null;
  /** Who may read and write now. The server keeps it current. */
  memberIds: string[];
  /** Who it was opened for, including those who have since lost it. Empty for a care team. */
  participantIds: string[];
  /** Those of `participantIds` who were added as family. */
  familyIds: string[];
  /** Identifies the set of participants and the resident. It is also the document id. */
  chatGroupId: string;
  lastMessage: MessagePreview | null;
  lastMessageAt: Date | null;
  /** The newest messages, newest first. Unread counts are derived from them. */
  recentMessages: MessageStamp[];
};

export const CONVERSATIONS = defineCollection<Conversation>('conversations');

export const getCareTeamConversationId = (residentId: string): string => `careTeam_${residentId}`;

type NewConversation = Pick<
  Conversation,
  'id' | 'facilityId' | 'kind' | 'residentId' | 'memberIds' | 'participantIds' | 'familyIds'
>;

export const buildConversation = (fields: NewConversation): Conversation => ({
  ...fields,
  chatGroupId: fields.id,
  lastMessage: null,
  lastMessageAt: null,
  recentMessages: [],
});
