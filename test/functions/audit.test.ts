import {AUDIT_EVENTS} from '../../domain/audit/auditEvent';
import {selectAuditQuery} from '../../domain/audit/auditFilter';
import {saveResidentCall} from '../../domain/residents/calls';
import {ChangeSet} from '../../functions/src/store/changeSet';
import {createTestHome, RESIDENT_PROFILE} from '../support/testHome';
import {setUpTestServer} from '../support/testServer';
import {MONDAY, parseParisTime, TIMEZONE} from '../support/time';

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

const listEvents = filter =>
  server.list(selectAuditQuery({id: home.facilityId, timezone: TIMEZONE}, {residentId, ...filter}));

const changeRoom = (caller, room, revision) =>
  server.call(caller, saveResidentCall, {...RESIDENT_PROFILE, residentId, room, revision});

test('an edit records who, when, and only the changed fields', async () => {
  await changeRoom(home.nurse, '14', 1);

  const events = await listEvents({memberId: home.nurse.memberId});

  expect(events).toMatchObject([{memberName: 'Amina Diallo', at: parseParisTime('07:00')}]);
  expect([events[0].before, events[0].after]).toEqual([{room: '12'}, {room: '14'}]);
});

test('a refused call records nothing', async () => {
  await expect(changeRoom(home.nurse, '14', 0)).rejects.toMatchObject({code: 'aborted'});

  expect(await listEvents({memberId: home.nurse.memberId})).toEqual([]);
});

test('the date filter ends at the facility’s midnight', async () => {
  server.setNow(parseParisTime('23:59'));
  await changeRoom(home.nurse, '14', 1);
  server.setNow(parseParisTime('2027-01-12 00:00'));
  await changeRoom(home.nurse, '15', 2);

  const events = await listEvents({fromDate: MONDAY, toDate: MONDAY});

  expect(events.map(event => event.after.room)).toEqual(['14', '12']);
});

test('a second entry on a given dose is recorded', async () => {
  const doseEventId = `${await home.prescribe({residentId})}_${MONDAY}_morning`;
  server.setNow(parseParisTime('08:10'));
  await home.submitEntry(home.doctor, {kind: 'dose', doseEventId, state: 'given'});
  await home.submitEntry(home.nurse, {kind: 'dose', doseEventId, state: 'given'});

  expect(await listEvents({memberId: home.nurse.memberId})).toMatchObject([
    {documentId: doseEventId, context: {localDate: MONDAY}},
  ]);
});

test('no function can stage a change or removal of an audit event', async () => {
  const [event] = await listEvents({});
  const changes = new ChangeSet(server.dependencies.firestore);

  expect(() => changes.save(AUDIT_EVENTS, event)).toThrow('append-only');
  expect(() => changes.remove(AUDIT_EVENTS, event.id)).toThrow('append-only');
});
