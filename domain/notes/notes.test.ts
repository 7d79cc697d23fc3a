import {togglePhrase} from './phrases';
import {reviseNote} from './reviseNote';

const NOTE = {
  body: 'first',
  createdAt: new Date(1),
  editedAt: null,
  earlierVersions: [],
  isEscalated: false,
};
const SECOND = {body: 'second', writtenAt: new Date(2)};
const THIRD = {body: 'third', writtenAt: new Date(3)};

test.each([
  ['in order', [SECOND, THIRD]],
  ['out of order', [THIRD, SECOND]],
])('edits that arrive %s show the last text and keep the others', (_order, edits) => {
  expect(edits.reduce(reviseNote, NOTE)).toMatchObject({
    body: 'third',
    editedAt: THIRD.writtenAt,
    earlierVersions: [{body: 'first', writtenAt: NOTE.createdAt}, SECOND],
  });
});

test('an edit with the same text adds no version', () => {
  expect(reviseNote(NOTE, {...SECOND, body: 'first'})).toEqual(NOTE);
});

test('an edit cannot undo an escalation', () => {
  expect(
    reviseNote({...NOTE, isEscalated: true}, {...SECOND, isEscalated: false}).isEscalated,
  ).toBe(true);
});

test('a phrase is appended to the typed text', () => {
  expect(togglePhrase('Visit from her son. ', 'Drank well.')).toBe(
    'Visit from her son. Drank well.',
  );
});

test('a second tap removes the phrase and keeps the rest', () => {
  expect(togglePhrase('Slept well. Drank well. Calm.', 'Drank well.')).toBe('Slept well. Calm.');
});
