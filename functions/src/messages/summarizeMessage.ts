import {onDocumentCreated} from 'firebase-functions/v2/firestore';

import {applyMessage} from '../../../domain/messages/activity';
import {CONVERSATIONS} from '../../../domain/messages/conversation';
import {type Message, MESSAGE_PATH_PATTERN} from '../../../domain/messages/message';
import {decodeDocument} from '../../../domain/store/decodeDocument';
import type {Dependencies} from '../dependencies';
import {runOperation} from '../store/operation';

/** Copies a message's preview and stamp to its conversation, which is all that lists read. */
export const summarizeMessage = (dependencies: Dependencies, message: Message): Promise<void> =>
  runOperation(dependencies, {action: 'summarizeMessage', actor: null}, async ({changes}) => {
    const conversation = await changes.get(CONVERSATIONS, message.conversationId);
    if (conversation) {
      changes.save(CONVERSATIONS, applyMessage(conversation, message));
    }
  });

export const createMessageSummaryTrigger = (dependencies: Dependencies): unknown =>
  onDocumentCreated(
    {document: MESSAGE_PATH_PATTERN, region: dependencies.region, retry: true},
    ({data}) => data && summarizeMessage(dependencies, decodeDocument(data.id, data.data())),
  );
