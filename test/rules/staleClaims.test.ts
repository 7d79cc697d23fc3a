import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {collection, doc, getDoc, getDocs, updateDoc} from 'firebase/firestore';

import {FACILITY_ID, OTHER_RESIDENT_ID, RESIDENT_ID} from './support/personas';
import {setUpRulesEnvironment} from './support/rulesEnvironment';

const {getClient, seedDocuments, runWithoutRules} = setUpRulesEnvironment();

const updateMember = (memberId, fields) =>
  runWithoutRules(firestore => updateDoc(doc(firestore, 'members', memberId), fields));

beforeEach(() =>
  seedDocuments({
    [`residents/${RESIDENT_ID}`]: {facilityId: FACILITY_ID},
    [`familySummaries/${RESIDENT_ID}`]: {facilityId: FACILITY_ID},
  }),
);

test('a demoted nurse cannot read a resident with the old token', async () => {
  await updateMember('nurse', {role: 'general'});
  await assertFails(getDoc(doc(getClient('nurse'), 'residents', RESIDENT_ID)));
});

test('a demoted nurse can still read their own member document', async () => {
  await updateMember('nurse', {role: 'general'});
  await assertSucceeds(getDoc(doc(getClient('nurse'), 'members/nurse')));
});

test('an unlinked relative cannot read the summary with the old token', async () => {
  await updateMember('family', {residentIds: [OTHER_RESIDENT_ID]});
  await assertFails(getDoc(doc(getClient('family'), 'familySummaries', RESIDENT_ID)));
});

test('a member cannot change their own role', async () => {
  await assertFails(updateDoc(doc(getClient('nurse'), 'members/nurse'), {role: 'admin'}));
});

test('a query without a facility filter is refused', async () => {
  await assertFails(getDocs(collection(getClient('admin'), 'residents')));
});
