import {selectTargetsToListenTo} from './offlineTargets';

const TARGETS = ['residents', 'prnEntries', 'morningRound'];

const CURRENT = {documents: [], staleSince: null};
const RESTORED = {documents: [], staleSince: new Date(0)};

test('targets load one after another', () => {
  expect(selectTargetsToListenTo(TARGETS, [CURRENT, RESTORED, undefined])).toEqual([
    'residents',
    'prnEntries',
  ]);
});

test('a target that appears at midnight does not displace a loaded round', () => {
  expect(selectTargetsToListenTo(TARGETS, [CURRENT, undefined, CURRENT])).toEqual(TARGETS);
});

test.each([{isDisconnected: true}, {hasError: true}])('a target with %o blocks no other', state => {
  expect(selectTargetsToListenTo(TARGETS, [CURRENT, state, RESTORED])).toEqual(TARGETS);
});
