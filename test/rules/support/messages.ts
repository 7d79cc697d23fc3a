import {serverTimestamp} from 'firebase/firestore';

import {FACILITY_ID, RESIDENT_ID} from './personas';

export const CONVERSATION_PATH = 'conversations/thread';
export const MESSAGE_PATH = `${CONVERSATION_PATH}/messages/first`;

export const CONVERSATION = {
  facilityId: FACILITY_ID,
  residentId: RESIDENT_ID,
  // The last three are stale entries, which the live member document must override.
  memberIds: ['nurse', 'family', 'deactivated-nurse', 'foreign-nurse', 'otherFamily'],
};

export const buildMessage = (sender, overrides = {}) => ({
  clientId: 'first',
  facilityId: FACILITY_ID,
  conversationId: 'thread',
  senderId: sender.id,
  senderName: sender.displayName,
  senderRole: sender.role ?? 'nurse',
  kind: 'text',
  text: 'Hello',
  photoKey: null,
  voiceKey: null,
  durationMs: null,
  createdAt: serverTimestamp(),
  ...overrides,
});

export const READS = {
  facilityId: FACILITY_ID,
  lastConversationId: 'thread',
  readUpTo: {thread: new Date(1000)},
};
