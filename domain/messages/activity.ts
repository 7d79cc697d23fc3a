import {orderBy, uniqBy} from 'es-toolkit';

import {defineCollection, type FacilityDocument} from '../store/collection';
import type {Conversation, MessagePreview} from './conversation';
import type {Message} from './message';

/** Above this, an unread count is shown as "20+". */
export const MAX_EXACT_UNREAD_COUNT = 20;

const PREVIEW_LENGTH = 44;

/** How far one member has read, under the member's id. Only that member reads and writes it. */
export type ConversationReads = FacilityDocument & {
  /** By conversation id, the `createdAt` of the newest message that was shown. */
  readUpTo: Record<string, Date>;
  /** The one key of `readUpTo` that the last write changed. The rules validate it. */
  lastConversationId: string;
};

export const CONVERSATION_READS = defineCollection<ConversationReads>('conversationReads');

export const shortenForPreview = (text: string): string => {
  const characters = [...text.replace(/\s+/g, ' ')];
  const start = characters.slice(0, PREVIEW_LENGTH).join('');
  return characters.length > PREVIEW_LENGTH ? `${start.trimEnd()}…` : start;
};

const buildPreview = ({senderId, senderName, kind, text}: Message): MessagePreview => ({
  senderId,
  senderName,
  kind,
  text: text && shortenForPreview(text),
});

/** Idempotent and commutative, because a trigger can run twice and out of order. */
export const applyMessage = (conversation: Conversation, message: Message): Conversation => {
  const stamp = {id: message.id, senderId: message.senderId, createdAt: message.createdAt};
  const recentMessages = orderBy(
    uniqBy([...conversation.recentMessages, stamp], ({id}) => id),
    [({createdAt}) => createdAt.getTime(), 'id'],
    ['desc', 'desc'],
  ).slice(0, MAX_EXACT_UNREAD_COUNT + 1);

  const isNewest = recentMessages[0]?.id === message.id;
  return {
    ...conversation,
    recentMessages,
    ...(isNewest && {lastMessage: buildPreview(message), lastMessageAt: message.createdAt}),
  };
};

/** Counts others' messages after `readUpTo`, up to one more than MAX_EXACT_UNREAD_COUNT. */
export const countUnread = (
  {recentMessages}: Conversation,
  memberId: string,
  readUpTo: Date | undefined,
): number =>
  recentMessages.filter(
    ({senderId, createdAt}) => senderId !== memberId && (!readUpTo || createdAt > readUpTo),
  ).length;
