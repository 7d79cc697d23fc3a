import {noop} from 'es-toolkit';
import {createContext, type ReactNode, useEffect, useMemo, useRef} from 'react';

import type {Message} from '../../../domain/messages/message';
import {useRequiredContext} from '../../shared/hooks/useRequiredContext';
import {useServices} from '../../shared/ports/services';
import {createObservable, type Observable} from '../../shared/state/observable';
import {createMessage, type NewMessage} from '../api/messagesApi';
import type {SessionMember} from '../redux/sessionSlice';
import {useMember} from '../session/useSession';
import {createDraftMap, type Draft, getDraftContent} from './draft';
import {MessageQueue, type UnsentMessage} from './messageQueue';
import type {StoredMap} from './storedMap';
import {VoicePlayer} from './voicePlayer';

type Messaging = {
  queue: MessageQueue;
  /** What this session has sent, newest first, with the device's time as `createdAt`. */
  committedMessages: Observable<Message[]>;
  drafts: StoredMap<Draft>;
  player: VoicePlayer;
};

const MessagingContext = createContext<Messaging | null>(null);

export const useMessaging = (): Messaging =>
  useRequiredContext(MessagingContext, 'MessagingContext');

const buildMessage = (unsent: UnsentMessage, sender: SessionMember): NewMessage => ({
  ...getDraftContent(unsent),
  clientId: unsent.clientId,
  conversationId: unsent.conversationId,
  facilityId: sender.facilityId,
  senderId: sender.id,
  senderName: sender.displayName,
  senderRole: sender.role,
});

type MessagingProviderProps = {children: ReactNode};

/** Loads the signed-in member's drafts and unsent messages, and nobody else's. */
export const MessagingProvider = ({children}: MessagingProviderProps) => {
  const services = useServices();
  const member = useMember();
  // The rules require the sender's name as it is when the message arrives.
  const senderRef = useRef(member);
  useEffect(() => {
    senderRef.current = member;
  }, [member]);

  const messaging = useMemo<Messaging>(() => {
    const committedMessages = createObservable<Message[]>([]);
    const writeMessage = async (unsent: UnsentMessage): Promise<void> => {
      const message = buildMessage(unsent, {...senderRef.current, id: member.id});
      await createMessage(services.backend, message);
      const committed = {...message, id: message.clientId, createdAt: services.clock.getNow()};
      committedMessages.set([committed, ...committedMessages.get()]);
    };

    return {
      queue: new MessageQueue(services, member.id, writeMessage),
      committedMessages,
      drafts: createDraftMap(services.storage, member.id),
      player: new VoicePlayer(services.audioPlayer),
    };
  }, [member.id, services]);

  useEffect(() => {
    messaging.drafts.load().catch(noop);
    return messaging.queue.start();
  }, [messaging]);

  return <MessagingContext value={messaging}>{children}</MessagingContext>;
};
