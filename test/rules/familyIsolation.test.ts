// Acceptance check 7 by direct reads. `family` is linked to resident A, `otherFamily` to B.
import {assertFails} from '@firebase/rules-unit-testing';
import {doc, getDoc, getDocs} from 'firebase/firestore';

import {buildMemberCard} from '../../domain/members/member';
import {queryPhotos} from '../../domain/photos/queries';
import {queryResults, querySharedResults} from '../../domain/results/queries';
import {buildQuery} from '../../src/features/api/live/listen';
import {FACILITY_ID, OTHER_RESIDENT_ID, PERSONAS, RESIDENT_ID} from './support/personas';
import {setUpRulesEnvironment} from './support/rulesEnvironment';

const RESIDENT_A = {facilityId: FACILITY_ID, residentId: RESIDENT_ID};
const RESIDENT_B = {facilityId: FACILITY_ID, residentId: OTHER_RESIDENT_ID};

const {getClient, seedDocuments} = setUpRulesEnvironment();

const listIds = async query =>
  (await getDocs(buildQuery(getClient('family'), query))).docs.map(snapshot => snapshot.id);

const listIdsWhere = (path, fieldValues) =>
  listIds({
    collection: {path},
    filters: Object.entries(fieldValues).map(([field, value]) => [field, '==', value]),
  });

const expectUnreadable = async (collection, id, data) => {
  await seedDocuments({[`${collection}/${id}`]: data});
  await assertFails(getDoc(doc(getClient('family'), collection, id)));
  await assertFails(listIdsWhere(collection, data));
  await assertFails(listIdsWhere(collection, {facilityId: FACILITY_ID}));
};

test.each(['residents', 'residentCards', 'familySummaries', 'vitalReadings', 'notes', 'photos'])(
  'family cannot read %s of resident B',
  collection => expectUnreadable(collection, OTHER_RESIDENT_ID, RESIDENT_B),
);

test('family cannot read a result that is shared with the family of resident B', () =>
  expectUnreadable('resultFiles', 'scan', {...RESIDENT_B, sharedWithFamily: true}));

test.each(['clinical', 'care', 'observation'])('family cannot read a %s note of resident A', kind =>
  expectUnreadable('notes', 'note', {...RESIDENT_A, kind}),
);

test('family cannot read the full record of resident A', () =>
  expectUnreadable('residents', RESIDENT_ID, RESIDENT_A));

test('family list exactly the photos of resident A', async () => {
  await seedDocuments({'photos/ofA': RESIDENT_A, 'photos/ofB': RESIDENT_B});
  const unordered = {...queryPhotos(RESIDENT_A), orderBy: []};
  expect(await listIds(unordered)).toEqual(['ofA']);
});

test('family list exactly the shared results of resident A', async () => {
  const resultDate = '2027-01-08';
  await seedDocuments({
    'resultFiles/shared': {...RESIDENT_A, resultDate, sharedWithFamily: true},
    'resultFiles/unshared': {...RESIDENT_A, resultDate, sharedWithFamily: false},
    'resultFiles/ofB': {...RESIDENT_B, resultDate, sharedWithFamily: true},
  });
  expect(await listIds(querySharedResults(RESIDENT_A))).toEqual(['shared']);
  await assertFails(listIds(queryResults(RESIDENT_A)));
});

describe('the other family', () => {
  const otherFamily = {...PERSONAS.find(({id}) => id === 'otherFamily'), email: 'b@test.example'};

  test('keeps its name private', () =>
    expectUnreadable('memberCards', otherFamily.id, buildMemberCard(otherFamily)));

  test('keeps its e-mail address private', () =>
    expectUnreadable('members', otherFamily.id, otherFamily));
});
