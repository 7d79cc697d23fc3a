import {randomUUID} from 'node:crypto';

import {MEMBERS} from '../../domain/members/member';
import {CONVERSATION_READS} from '../../domain/messages/activity';
import {openConversationCall} from '../../domain/messages/calls';
import {
  getMessageCollection,
  type Message,
  type MessageContent,
} from '../../domain/messages/message';
import {summarizeMessage} from '../../functions/src/messages/summarizeMessage';
import type {DirectServer, MemberCaller} from './directServer';

/** Returns the id of the conversation that the first member opens with the others. */
export const openThread = async (
  server: DirectServer,
  [opener, ...others]: MemberCaller[],
  residentId: string | null = null,
): Promise<string> => {
  const memberIds = others.map(({memberId}) => memberId);
  return (await server.call(opener, openConversationCall, {memberIds, residentId})).conversationId;
};

/** Sends a message as the app would from an open thread, but timed by the clock of `server`. */
export const sendMessage = async (
  server: DirectServer,
  sender: MemberCaller,
  conversationId: string,
  content: Partial<MessageContent>,
): Promise<void> => {
  const {firestore} = server.dependencies;
  const {facilityId, memberId} = sender;
  const createdAt = server.getNow();
  const clientId = randomUUID();
  const message: Message = {
    id: clientId,
    clientId,
    facilityId,
    conversationId,
    senderId: memberId,
    senderName: (await server.get(MEMBERS, memberId))?.displayName ?? '',
    senderRole: sender.role,
    createdAt,
    kind: 'text',
    text: null,
    photoKey: null,
    voiceKey: null,
    durationMs: null,
    ...content,
  };

  await firestore.collection(getMessageCollection(conversationId).path).doc(clientId).set(message);
  await firestore
    .collection(CONVERSATION_READS.path)
    .doc(memberId)
    .set(
      {facilityId, lastConversationId: conversationId, readUpTo: {[conversationId]: createdAt}},
      {merge: true},
    );
  // The trigger does the same, but later, and only in the default project.
  await summarizeMessage(server.dependencies, message);
};
