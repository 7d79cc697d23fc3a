import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {collectionGroup, doc, getDocs, setDoc} from 'firebase/firestore';

import {MAX_VOICE_DURATION_MS} from '../../domain/media/mediaFile';
import {MAX_MESSAGE_LENGTH} from '../../domain/messages/message';
import {queryCareTeamConversations, queryConversations} from '../../domain/messages/queries';
import {buildQuery} from '../../src/features/api/live/listen';
import {
  buildMessage,
  CONVERSATION,
  CONVERSATION_PATH,
  MESSAGE_PATH,
  READS,
} from './support/messages';
import {FACILITY_ID, PERSONAS} from './support/personas';
import {setUpRulesEnvironment} from './support/rulesEnvironment';

const {getClient, seedDocuments} = setUpRulesEnvironment();

const family = PERSONAS.find(persona => persona.id === 'family');

const buildKey = (conversationId, kind, extension) =>
  `${FACILITY_ID}/conversations/${conversationId}/${kind}/${'a'.repeat(32)}.${extension}`;

const PHOTO = {kind: 'photo', text: null, photoKey: buildKey('thread', 'photo', 'jpg')};
const VOICE = {
  kind: 'voice',
  text: null,
  voiceKey: buildKey('thread', 'voice', 'm4a'),
  durationMs: MAX_VOICE_DURATION_MS,
};

const writeMessage = overrides =>
  setDoc(doc(getClient('family'), MESSAGE_PATH), buildMessage(family, overrides));

const runQuery = (persona, query) => getDocs(buildQuery(getClient(persona), query));

beforeEach(() =>
  seedDocuments({
    [CONVERSATION_PATH]: {
      ...CONVERSATION,
      memberIds: ['nurse', 'family'],
      lastMessageAt: new Date(1000),
    },
  }),
);

test.each([
  ['Arabic text of the maximum length', {text: 'م'.repeat(MAX_MESSAGE_LENGTH)}],
  ['emoji of the maximum length', {text: '🌻'.repeat(MAX_MESSAGE_LENGTH / 2)}],
  ['a photo with a caption', {...PHOTO, text: 'In the garden'}],
  ['a clip of the maximum duration', VOICE],
])('accepts %s', (_name, overrides) => assertSucceeds(writeMessage(overrides)));

test.each([
  ['empty text', {text: ''}],
  ['a text message without text', {text: null}],
  ['text over the maximum length', {text: 'a'.repeat(MAX_MESSAGE_LENGTH + 1)}],
  ['a clip over the maximum duration', {...VOICE, durationMs: MAX_VOICE_DURATION_MS + 1}],
  ['a key of another conversation', {...PHOTO, photoKey: buildKey('other', 'photo', 'jpg')}],
  ['a key on a text message', {voiceKey: VOICE.voiceKey}],
  ["another member's name", {senderName: 'Name of doctor'}],
  ['another role', {senderRole: 'doctor'}],
  ['a time set by the client', {createdAt: new Date(1000)}],
  ['an extra field', {role: 'admin'}],
])('refuses %s', (_name, overrides) => assertFails(writeMessage(overrides)));

test('a member lists their own conversations', async () => {
  const query = queryConversations({facilityId: FACILITY_ID, memberId: 'family'});
  expect((await runQuery('family', query)).docs.map(({id}) => id)).toEqual(['thread']);
});

test("a relative cannot list another family's conversations", () =>
  assertFails(
    runQuery('otherFamily', queryConversations({facilityId: FACILITY_ID, memberId: 'family'})),
  ));

test("an admin cannot list the facility's conversations", () =>
  assertFails(runQuery('admin', queryCareTeamConversations({facilityId: FACILITY_ID}))));

test('messages cannot be listed across conversations', () =>
  assertFails(getDocs(collectionGroup(getClient('nurse'), 'messages'))));

test.each([
  ['a position that is no timestamp', {readUpTo: {thread: 'yesterday'}}],
  ['an undeclared position', {readUpTo: {...READS.readUpTo, other: 1}}],
  ['an extra field', {role: 'admin'}],
])('refuses read positions with %s', (_name, overrides) =>
  assertFails(
    setDoc(doc(getClient('family'), 'conversationReads/family'), {...READS, ...overrides}),
  ),
);
