import {useQuery} from '@tanstack/react-query';
import {withTimeout} from 'es-toolkit';
import {FirebaseError} from 'firebase/app';
import {doc, runTransaction, serverTimestamp, setDoc} from 'firebase/firestore';

import {Refusal} from '../../../domain/calls/refusal';
import {MEMBER_CARDS, type MemberCard} from '../../../domain/members/member';
import {CONVERSATION_READS, type ConversationReads} from '../../../domain/messages/activity';
import {type Contact, listContactsCall} from '../../../domain/messages/calls';
import {type Conversation, CONVERSATIONS} from '../../../domain/messages/conversation';
import {getMessageCollection, type Message} from '../../../domain/messages/message';
import {queryConversations, queryMessages} from '../../../domain/messages/queries';
import type {FacilityDocument} from '../../../domain/store/collection';
import {MINUTE_MS, SECOND_MS} from '../../../domain/time/duration';
import {type Backend, useServices} from '../../shared/ports/services';
import type {Loadable} from '../../shared/ui/DataView';
import {useMember} from '../session/useSession';
import {callFunction} from './callFunction';
import {
  type LiveData,
  type LivePages,
  useLiveDocument,
  useLivePages,
  useLiveTargets,
} from './live/useLive';

const WRITE_TIMEOUT_MS = 15 * SECOND_MS;

export type NewMessage = Omit<Message, 'id' | 'createdAt'>;

export const useConversations = (): LivePages<Conversation> => {
  const {facilityId, id} = useMember();
  return useLivePages(queryConversations({facilityId, memberId: id}));
};

export const useConversation = (conversationId: string): LiveData<Conversation | null> =>
  useLiveDocument(CONVERSATIONS, conversationId);

/** Newest first. */
export const useMessages = (conversationId: string): LivePages<Message> =>
  useLivePages(queryMessages({conversationId}));

export const useConversationReads = (): LiveData<ConversationReads | null> =>
  useLiveDocument(CONVERSATION_READS, useMember().id);

export const useMemberCardsById = (memberIds: string[]): LiveData<MemberCard[]> =>
  useLiveTargets(memberIds.map(id => ({collection: MEMBER_CARDS, id})));

export const useContacts = (residentId: string | null): Loadable<Contact[]> => {
  const {backend} = useServices();
  const {data, isError, refetch} = useQuery({
    queryKey: ['contacts', residentId],
    queryFn: async () => (await callFunction(backend, listContactsCall, {residentId})).contacts,
    staleTime: MINUTE_MS,
  });
  return {data, hasError: isError, retry: () => refetch()};
};

/**
 * Creates the message unless it exists. Every failure is thrown as a Refusal.
 * A transaction fails without a network, where setDoc would wait and resend by itself.
 */
export const createMessage = async ({firestore}: Backend, message: NewMessage): Promise<void> => {
  const {path} = getMessageCollection(message.conversationId);
  const reference = doc(firestore, path, message.clientId);
  const createOnce = (): Promise<void> =>
    runTransaction(
      firestore,
      async transaction => {
        if (!(await transaction.get(reference)).exists()) {
          transaction.set(reference, {...message, createdAt: serverTimestamp()});
        }
      },
      {maxAttempts: 2},
    );

  try {
    await withTimeout(createOnce, WRITE_TIMEOUT_MS);
  } catch (error) {
    throw error instanceof FirebaseError && error.code === 'permission-denied'
      ? new Refusal('permission-denied', 'notInConversation')
      : new Refusal('unavailable', 'network');
  }
};

export const saveReadPosition = (
  {firestore}: Backend,
  member: FacilityDocument,
  {id, lastMessageAt}: Conversation,
): Promise<void> =>
  setDoc(
    doc(firestore, CONVERSATION_READS.path, member.id),
    {facilityId: member.facilityId, lastConversationId: id, readUpTo: {[id]: lastMessageAt}},
    {merge: true},
  );
