import {applyMessage} from '../../../domain/messages/activity';
import {CONVERSATIONS} from '../../../domain/messages/conversation';
import {getMessageCollection, type Message} from '../../../domain/messages/message';
import type {Dependencies} from '../dependencies';
import {runOperation} from '../store/operation';
import type {Trigger} from '../triggers/trigger';

/** Copies a message's preview and stamp to its conversation, which is all that lists read. */
export const summarizeMessage = (dependencies: Dependencies, message: Message): Promise<void> =>
  runOperation(dependencies, {action: 'summarizeMessage', actor: null}, async ({changes}) => {
    const conversation = await changes.get(CONVERSATIONS, message.conversationId);
    if (conversation) {
      changes.save(CONVERSATIONS, applyMessage(conversation, message));
    }
  });

export const messageSummaryTrigger: Trigger<Message> = {
  name: 'summarizeMessage',
  collection: getMessageCollection('{conversationId}'),
  isRetried: true,
  run: (message, dependencies) => summarizeMessage(dependencies, message),
};
