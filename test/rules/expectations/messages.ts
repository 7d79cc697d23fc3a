import {
  buildMessage,
  CONVERSATION,
  CONVERSATION_PATH,
  MESSAGE_PATH,
  READS,
} from '../support/messages';
import {ALL_MEMBERS, describeResidentDocument} from '../support/personas';

const THREAD_MEMBERS = ['nurse', 'family'];

export const MESSAGE_EXPECTATIONS = [
  {
    collection: 'conversations',
    build: () => ({path: CONVERSATION_PATH, data: CONVERSATION}),
    asNonOwner: {read: THREAD_MEMBERS},
  },
  {
    collection: 'messages',
    relatedDocuments: {[CONVERSATION_PATH]: CONVERSATION},
    build: owner => ({path: MESSAGE_PATH, data: buildMessage(owner)}),
    asNonOwner: {read: THREAD_MEMBERS},
    asOwner: {read: THREAD_MEMBERS, create: THREAD_MEMBERS},
  },
  {
    collection: 'conversationReads',
    build: owner => ({path: `conversationReads/${owner.id}`, data: READS}),
    asNonOwner: {},
    asOwner: {read: ALL_MEMBERS, create: ALL_MEMBERS, update: ALL_MEMBERS},
  },
  describeResidentDocument('careTeamRosters', []),
];
