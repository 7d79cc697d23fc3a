import {useMemo, useSyncExternalStore} from 'react';

import type {Message} from '../../../domain/messages/message';
import {useMessaging} from './MessagingProvider';

/** The messages that this session has sent to a conversation, newest first. */
export const useCommittedMessages = (conversationId: string): Message[] => {
  const {committedMessages} = useMessaging();
  const messages = useSyncExternalStore(committedMessages.subscribe, committedMessages.get);
  return useMemo(
    () => messages.filter(message => message.conversationId === conversationId),
    [conversationId, messages],
  );
};
