import {mergeProfile} from './mergeProfile';
import {DEFAULT_PROFILE} from './resident';

const SON = {name: 'Karim', relationship: 'Son', phone: '0639980001'};
const NIECE = {name: 'Leila', relationship: 'Niece', phone: '0639980002'};

const mergeEdits = (baseFields, localEdit, remoteEdit) => {
  const base = {...DEFAULT_PROFILE, room: '12', ...baseFields};
  return mergeProfile({base, local: {...base, ...localEdit}, remote: {...base, ...remoteEdit}});
};

test('edits of different fields are both kept', () => {
  expect(mergeEdits({}, {room: '14'}, {unit: 'East'})).toMatchObject({
    merged: {room: '14', unit: 'East'},
    remoteChanges: ['unit'],
    conflicts: [],
  });
});

test('allergies added by both editors are both kept', () => {
  const {merged} = mergeEdits({}, {allergies: ['Latex']}, {allergies: ['Penicillin']});
  expect(merged.allergies).toEqual(['Latex', 'Penicillin']);
});

test('a contact that the remote editor removed stays removed', () => {
  const {merged} = mergeEdits({contacts: [SON]}, {contacts: [SON, NIECE]}, {contacts: []});
  expect(merged.contacts).toEqual([NIECE]);
});

test('lines added to the history by both editors are both kept', () => {
  const {merged} = mergeEdits(
    {history: 'COPD'},
    {history: 'COPD\nFall in May'},
    {history: 'COPD\nAnaemia'},
  );
  expect(merged.history).toBe('COPD\nFall in May\nAnaemia');
});

test('a remote line that repeats an earlier line of the history is kept', () => {
  const {merged} = mergeEdits(
    {history: 'May\nFall'},
    {history: 'COPD\nMay\nFall'},
    {history: 'May\nFall\nJune\nFall'},
  );
  expect(merged.history).toBe('COPD\nMay\nFall\nJune\nFall');
});

test('a single value that both changed is a conflict and keeps the local value', () => {
  expect(mergeEdits({}, {room: '14'}, {room: '15'})).toMatchObject({
    merged: {room: '14'},
    conflicts: ['room'],
  });
});

test('an identical edit by both is not reported', () => {
  expect(mergeEdits({}, {room: '14'}, {room: '14'}).remoteChanges).toEqual([]);
});
