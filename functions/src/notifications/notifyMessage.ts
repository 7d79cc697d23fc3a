import {CONVERSATIONS} from '../../../domain/messages/conversation';
import {getMessageCollection, type Message} from '../../../domain/messages/message';
import {getThreadPath} from '../../../domain/messages/threadPath';
import {ChangeSet} from '../store/changeSet';
import type {Trigger} from '../triggers/trigger';
import {sendPush} from './sendPush';

export const notifyMessage: Trigger<Message> = {
  name: 'notifyMessage',
  collection: getMessageCollection('{conversationId}'),
  run: async ({facilityId, conversationId, senderId}, dependencies) => {
    const reads = new ChangeSet(dependencies.firestore);
    const conversation = await reads.get(CONVERSATIONS, conversationId);
    await sendPush(dependencies, {
      facilityId,
      memberIds: conversation?.memberIds.filter(memberId => memberId !== senderId) ?? [],
      category: 'messages',
      path: getThreadPath(conversationId),
    });
  },
};
