import {parseParisTime} from '../../../test/support/time';
import {getLastGivenTime} from './lastGiven';
import {applyQueuedEntries} from './queuedDoses';

const GIVEN_AT = parseParisTime('08:05');
const DOSE = {id: 'order_2027-01-11_morning', state: 'due', entries: []};

const buildRecord = entry => ({
  memberId: 'nurse',
  status: 'pending',
  entry: {kind: 'dose', doseEventId: DOSE.id, at: GIVEN_AT.toISOString(), ...entry},
});

const GIVEN = buildRecord({clientId: 'given', state: 'given'});
const RETRACTION = buildRecord({clientId: 'retraction', state: 'due', corrects: 'given'});
const STORED_DOSES = applyQueuedEntries([DOSE], [GIVEN]);

test.each([
  ['a stored dose', STORED_DOSES, [], GIVEN_AT],
  ['a queued dose', [], [GIVEN], GIVEN_AT],
  ['no dose', [], [], 'never'],
  ['doses that have not loaded', undefined, [], 'unknown'],
  ['a queued dose with a queued retraction', [], [GIVEN, RETRACTION], 'never'],
  ['a stored dose with a queued retraction', STORED_DOSES, [RETRACTION], 'unknown'],
])('getLastGivenTime with %s', (_name, storedDoses, records, expected) => {
  expect(getLastGivenTime('order', storedDoses, records)).toEqual(expected);
});
