import {noop, sumBy} from 'es-toolkit';
import {useEffect, useEffectEvent} from 'react';

import {countUnread} from '../../../domain/messages/activity';
import type {Conversation} from '../../../domain/messages/conversation';
import {useServices} from '../../shared/ports/services';
import {saveReadPosition, useConversationReads} from '../api/messagesApi';
import {useMember} from '../session/useSession';

/** The sum over `conversations`. It is 0 until the read positions have loaded. */
export const useUnreadCount = (conversations: Conversation[]): number => {
  const member = useMember();
  const reads = useConversationReads().data;
  if (reads === undefined) {
    return 0;
  }
  return sumBy(conversations, conversation =>
    countUnread(conversation, member.id, reads?.readUpTo[conversation.id]),
  );
};

/** Marks `conversation` as read, and again at each new message. Pass null while it is hidden. */
export const useMarkAsRead = (conversation: Conversation | null): void => {
  const {backend} = useServices();
  const member = useMember();
  const areReadsLoaded = useConversationReads().data !== undefined;
  const unreadCount = useUnreadCount(conversation ? [conversation] : []);

  const markAsRead = useEffectEvent(() => {
    if (conversation && unreadCount > 0) {
      // After a failure the messages stay unread until the thread is opened again.
      saveReadPosition(backend, member, conversation).catch(noop);
    }
  });
  useEffect(() => markAsRead(), [conversation, areReadsLoaded]);
};
