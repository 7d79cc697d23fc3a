import {range} from 'es-toolkit';
import fc from 'fast-check';

import {applyMessage, countUnread, MAX_EXACT_UNREAD_COUNT, shortenForPreview} from './activity';
import {buildConversation} from './conversation';

const buildMessage = (second, senderId = 'nurse') => ({
  id: `${senderId}-${second}`,
  senderId,
  senderName: senderId,
  kind: 'text',
  text: `Text ${second}`,
  createdAt: new Date(second * 1000),
});

const applyMessages = messages => messages.reduce(applyMessage, buildConversation({id: 'thread'}));

test('the preview shows the newest message when an older one is applied last', () => {
  expect(applyMessages([buildMessage(2), buildMessage(1)]).lastMessage.text).toBe('Text 2');
});

test('the summary is the same for any order and repetition of messages', () => {
  const messages = range(15).flatMap(second => [
    buildMessage(second),
    buildMessage(second, 'care'),
  ]);
  const deliveries = [...messages, ...messages];
  fc.assert(
    fc.property(fc.shuffledSubarray(deliveries, {minLength: deliveries.length}), shuffled => {
      expect(applyMessages(shuffled)).toEqual(applyMessages(messages));
    }),
    {seed: 1, numRuns: 30},
  );
});

test('messages after the read position are unread', () => {
  const conversation = applyMessages([1, 2, 3].map(second => buildMessage(second)));
  expect(countUnread(conversation, 'family', new Date(1000))).toBe(2);
});

test("a member's own messages are never unread", () => {
  const conversation = applyMessages([buildMessage(1), buildMessage(2, 'family')]);
  expect(countUnread(conversation, 'family', undefined)).toBe(1);
});

test('the unread count stops one above the maximum exact count', () => {
  const conversation = applyMessages(range(50).map(second => buildMessage(second)));
  expect(countUnread(conversation, 'family', undefined)).toBe(MAX_EXACT_UNREAD_COUNT + 1);
});

test('a preview never splits a surrogate pair', () => {
  expect(shortenForPreview(`a${'🌷'.repeat(100)}`)).toMatch(/^a(🌷)+…$/u);
});
