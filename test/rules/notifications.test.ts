import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {doc, getDocs, setDoc} from 'firebase/firestore';

import {ROLES} from '../../domain/access/rights';
import {AUDIENCES, listReadableAudiences} from '../../domain/announcements/announcement';
import {queryAnnouncements} from '../../domain/announcements/queries';
import {buildQuery} from '../../src/features/api/live/listen';
import {FACILITY_ID} from './support/personas';
import {setUpRulesEnvironment} from './support/rulesEnvironment';

const OWNER = {facilityId: FACILITY_ID, memberId: 'nurse'};

const {getClient, seedDocuments} = setUpRulesEnvironment();

const writeAsNurse = (path, data) => setDoc(doc(getClient('nurse'), path), data);

const listAnnouncements = (persona, audiences) =>
  getDocs(buildQuery(getClient(persona), queryAnnouncements({facilityId: FACILITY_ID, audiences})));

beforeEach(() =>
  seedDocuments({
    'announcements/lunch': {facilityId: FACILITY_ID, audience: 'all'},
    'announcements/foreign': {facilityId: 'elsewhere', audience: 'all'},
  }),
);

test('each role can list the announcements of its audiences', async () => {
  for (const role of ROLES) {
    await assertSucceeds(listAnnouncements(role, listReadableAudiences(role)));
  }
});

test.each(['family', 'nurse'])('%s cannot list the announcements of every audience', persona =>
  assertFails(listAnnouncements(persona, [...AUDIENCES])),
);

test('a receipt for another facility’s announcement is refused', () =>
  assertFails(
    writeAsNurse('announcementReads/foreign_nurse', {
      ...OWNER,
      announcementId: 'foreign',
      readAt: new Date(),
    }),
  ));

describe.each([
  {
    path: 'announcementReads/lunch_nurse',
    data: {...OWNER, announcementId: 'lunch', readAt: new Date()},
    invalidValues: {readAt: 'today'},
  },
  {path: 'preferences/nurse', data: {...OWNER, alerts: false}, invalidValues: {alerts: 'off'}},
  {
    path: 'deviceTokens/nurse_abc',
    data: {...OWNER, token: 'abc', language: 'fr'},
    invalidValues: {language: 'de'},
  },
])('$path', ({path, data, invalidValues}) => {
  test('accepts its exact fields', () => assertSucceeds(writeAsNurse(path, data)));

  test('cannot carry a role', () => assertFails(writeAsNurse(path, {...data, role: 'admin'})));

  test('refuses an invalid value', () =>
    assertFails(writeAsNurse(path, {...data, ...invalidValues})));

  test('cannot be written under another member’s id', () =>
    assertFails(writeAsNurse(path.replace('nurse', 'doctor'), data)));
});
