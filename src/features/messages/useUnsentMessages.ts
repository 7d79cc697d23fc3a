import {sortBy} from 'es-toolkit';
import {useMemo, useSyncExternalStore} from 'react';

import {useIsOnline} from '../../shared/hooks/useIsOnline';
import {isBeingSent, type UnsentMessage} from './messageQueue';
import {useMessaging} from './MessagingProvider';

/** The member's unsent messages, oldest first: of one conversation, or of all. */
export const useUnsentMessages = (conversationId?: string): UnsentMessage[] => {
  const {values} = useMessaging().queue.unsent;
  const messagesById = useSyncExternalStore(values.subscribe, values.get);
  return useMemo(
    () =>
      sortBy(Object.values(messagesById), ['sequence']).filter(
        message => !conversationId || message.conversationId === conversationId,
      ),
    [conversationId, messagesById],
  );
};

/** The unsent messages that wait for the network or for their author. */
export const useFailedMessages = (): UnsentMessage[] => {
  const isOnline = useIsOnline();
  return useUnsentMessages().filter(message => !isBeingSent(message, isOnline));
};
