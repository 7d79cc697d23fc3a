import {DOSE_EVENTS} from '../../domain/doses/dose';
import {DOSE_SUMMARIES} from '../../domain/doses/doseSummary';
import {FAMILY_SUMMARIES} from '../../domain/family/familySummary';
import {PRESCRIPTIONS} from '../../domain/prescriptions/prescription';
import {saveResidentCall, setResidentStatusCall} from '../../domain/residents/calls';
import {RESIDENTS} from '../../domain/residents/resident';
import {createTestHome, RESIDENT_PROFILE} from '../support/testHome';
import {setUpTestServer} from '../support/testServer';
import {MONDAY, parseParisTime} from '../support/time';

const ENTRIES = [
  {kind: 'vital', type: 'pulse', value1: 72},
  {kind: 'note', noteKind: 'care', body: 'Slept well.'},
];

const server = setUpTestServer();
let home;
let residentId;

beforeAll(async () => {
  home = await createTestHome(server);
});

beforeEach(async () => {
  server.setNow(parseParisTime('07:00'));
  residentId = await home.addResident();
});

const saveProfile = (caller, fields) =>
  server.call(caller, saveResidentCall, {...RESIDENT_PROFILE, residentId, ...fields});

const setStatus = (status, time = '10:30', caller = home.admin) => {
  server.setNow(parseParisTime(time));
  return server.call(caller, setResidentStatusCall, {residentId, status});
};

test('a save from a stale revision is aborted, and the added allergy stays', async () => {
  await saveProfile(home.doctor, {revision: 1, allergies: ['Penicillin']});
  await expect(saveProfile(home.nurse, {revision: 1, allergies: []})).rejects.toMatchObject({
    code: 'aborted',
  });
  expect((await server.get(RESIDENTS, residentId)).allergies).toEqual(['Penicillin']);
});

test('a save keeps the fields that it leaves out', async () => {
  await saveProfile(home.doctor, {revision: 1, resuscitation: 'doNotAttempt'});
  await saveProfile(home.nurse, {revision: 2, room: '14'});
  expect(await server.get(RESIDENTS, residentId)).toMatchObject({
    room: '14',
    resuscitation: 'doNotAttempt',
  });
});

describe.each(['discharged', 'deceased'])('status %s', status => {
  test('holds the open dose and leaves no future dose, also after the job', async () => {
    await home.prescribe({residentId, slots: ['morning', 'evening']});
    await setStatus(status);
    server.setNow(parseParisTime('2027-01-12 13:00'));
    await server.runJob();
    expect(await home.listDocuments(DOSE_EVENTS, {residentId})).toMatchObject([
      {localDate: MONDAY, slot: 'morning', state: 'held', reason: status},
    ]);
  });

  test('makes the profile read-only', async () => {
    await setStatus(status);
    await expect(saveProfile(home.nurse, {revision: 2})).rejects.toMatchObject({
      reason: 'residentReadOnly',
    });
  });
});

test('a death does not change the family summary', async () => {
  const summary = await server.get(FAMILY_SUMMARIES, residentId);
  await setStatus('deceased');
  expect(await server.get(FAMILY_SUMMARIES, residentId)).toEqual(summary);
});

test('a dose given offline before the discharge is kept', async () => {
  const doseEventId = `${await home.prescribe({residentId})}_${MONDAY}_morning`;
  await setStatus('discharged');
  await home.submitEntry(home.nurse, {
    kind: 'dose',
    doseEventId,
    state: 'given',
    at: parseParisTime('08:10'),
  });
  expect((await server.get(DOSE_EVENTS, doseEventId)).state).toBe('given');
});

describe.each(ENTRIES)('a $kind synced after the discharge', entry => {
  const syncEntry = async time => {
    await setStatus('discharged', '10:30');
    server.setNow(parseParisTime('13:00'));
    return home.submitEntry(home.nurse, {...entry, residentId, at: parseParisTime(time)});
  };

  test('is kept if timed before it', async () => {
    expect((await syncEntry('10:29')).outcome).toBe('saved');
  });

  test('is rejected if timed after it', async () => {
    expect(await syncEntry('10:31')).toMatchObject({
      outcome: 'rejected',
      reason: 'residentReadOnly',
    });
  });
});

describe('re-admission', () => {
  test('counts the resident again and leaves earlier orders stopped', async () => {
    const prescriptionId = await home.prescribe({residentId});
    await setStatus('discharged');
    await setStatus('active', '2027-01-20 09:00');
    expect(await server.get(RESIDENTS, residentId)).toMatchObject({
      status: 'active',
      admittedAt: '2027-01-20',
      leftAt: null,
    });
    expect((await server.get(DOSE_SUMMARIES, residentId)).isActive).toBe(true);
    expect((await server.get(PRESCRIPTIONS, prescriptionId)).status).toBe('stopped');
  });

  test('by a nurse is refused', async () => {
    await setStatus('discharged');
    await expect(setStatus('active', '11:00', home.nurse)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('after a death is refused', async () => {
    await setStatus('deceased');
    await expect(setStatus('active')).rejects.toMatchObject({code: 'failed-precondition'});
  });
});
