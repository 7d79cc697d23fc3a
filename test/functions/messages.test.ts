import {openThread} from '../../dev/backend/directMessages';
import {DirectServer} from '../../dev/backend/directServer';
import {openMediaStore, storeFile} from '../../dev/media/directUploads';
import {inviteMemberCall, updateMemberCall} from '../../domain/members/calls';
import {listContactsCall} from '../../domain/messages/calls';
import {CONVERSATIONS, getCareTeamConversationId} from '../../domain/messages/conversation';
import {ChangeSet} from '../../functions/src/store/changeSet';
import {createEmail, createTestHome} from '../support/testHome';

const PERMISSION_DENIED = {code: 'permission-denied'};

// The dev media store verifies the ID tokens of the default project.
const server = new DirectServer();
let home;
let otherResidentId;
let otherFamily;
let careTeamId;

beforeAll(async () => {
  home = await createTestHome(server);
  careTeamId = getCareTeamConversationId(home.residentId);
  otherResidentId = await home.addResident();
  otherFamily = await home.addMember('family', {residentIds: [otherResidentId]});
});
afterAll(() => server.close());

const getMemberIds = async conversationId =>
  (await server.get(CONVERSATIONS, conversationId)).memberIds;

const updateMember = ({memberId}, change) =>
  server.call(home.admin, updateMemberCall, {memberId, ...change});

const listContacts = async (caller, residentId) =>
  (await server.call(caller, listContactsCall, {residentId})).contacts;

/** Runs `competitor` to its end between the reads and the commit of `operation`. */
const interleaveOperations = (operation, competitor) => {
  const spy = jest.spyOn(ChangeSet.prototype, 'commit').mockImplementation(async function (events) {
    spy.mockRestore();
    await competitor();
    return this.commit(events);
  });
  return operation();
};

const storeCareTeamClip = () =>
  storeFile(
    home.nurse,
    {facilityId: home.facilityId, conversationId: careTeamId, kind: 'voice'},
    {bytes: Uint8Array.of(1), mime: 'audio/mp4'},
  );

describe('openConversation', () => {
  test('gives the same people and resident the same thread, also at the same time', async () => {
    const [first, second] = await Promise.all([
      openThread(server, [home.family, home.nurse, home.doctor], home.residentId),
      openThread(server, [home.doctor, home.nurse, home.family, home.nurse], home.residentId),
    ]);
    expect(second).toBe(first);
  });

  test('gives another resident another thread', async () => {
    const staff = [home.nurse, home.doctor];
    expect(await openThread(server, staff, otherResidentId)).not.toBe(
      await openThread(server, staff, home.residentId),
    );
  });

  test('refuses a conversation with oneself', () =>
    expect(openThread(server, [home.nurse, home.nurse])).rejects.toThrow('recipientRequired'));

  test('gives a thread that both can read after one of them has become family', async () => {
    const member = await home.addMember('nurse');
    await openThread(server, [home.doctor, member], home.residentId);
    await updateMember(member, {role: 'family', residentIds: [home.residentId]});

    const conversationId = await openThread(server, [home.doctor, member], home.residentId);

    expect(await getMemberIds(conversationId)).toContain(member.memberId);
  });
});

describe('one family', () => {
  test("cannot open a thread about another's resident", () =>
    expect(openThread(server, [otherFamily, home.nurse], home.residentId)).rejects.toMatchObject(
      PERMISSION_DENIED,
    ));

  test('cannot write to another family', () =>
    expect(openThread(server, [otherFamily, home.family], otherResidentId)).rejects.toMatchObject(
      PERMISSION_DENIED,
    ));

  test("cannot list the contacts of another's resident", () =>
    expect(listContacts(otherFamily, home.residentId)).rejects.toMatchObject(PERMISSION_DENIED));

  test('is offered neither relatives nor general staff as contacts', async () => {
    const roles = (await listContacts(home.family, home.residentId)).map(({role}) => role);
    expect(new Set(roles)).toEqual(new Set(['admin', 'doctor', 'nurse', 'care']));
  });

  test('learns only the name and role of a contact', async () => {
    const [contact] = await listContacts(home.family, home.residentId);
    expect(Object.keys(contact)).toEqual(['id', 'displayName', 'role']);
  });

  test("cannot fetch a clip of another's thread", async () => {
    const {key} = await storeCareTeamClip();
    const store = await openMediaStore(otherFamily);
    await expect(store.getUrl(key)).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

test("staff are offered only the chosen resident's relatives", async () => {
  const contacts = await listContacts(home.nurse, home.residentId);
  expect(contacts.map(({id}) => id)).toContain(home.family.memberId);
  expect(contacts.map(({id}) => id)).not.toContain(otherFamily.memberId);
});

describe('a care-team thread', () => {
  test('has doctors, nurses, care staff and the linked family', async () => {
    const memberIds = await getMemberIds(careTeamId);
    const members = Object.entries({...home, otherFamily})
      .filter(([, caller]) => memberIds.includes(caller.memberId))
      .map(([name]) => name);
    expect(members.sort()).toEqual(['care', 'doctor', 'family', 'nurse']);
  });

  test('leaves out an invitee', async () => {
    const invitation = {email: createEmail(), role: 'nurse'};
    const {memberId} = await server.call(home.admin, inviteMemberCall, invitation);
    expect(await getMemberIds(careTeamId)).not.toContain(memberId);
  });

  test("keeps a nurse who becomes family in their own relative's thread only", async () => {
    const member = await home.addMember('nurse');
    await updateMember(member, {role: 'family', residentIds: [otherResidentId]});
    expect(await getMemberIds(getCareTeamConversationId(otherResidentId))).toContain(
      member.memberId,
    );
    expect(await getMemberIds(careTeamId)).not.toContain(member.memberId);
  });
});

describe.each([
  ['the link', 'family', () => ({residentIds: [otherResidentId]})],
  ['the role', 'nurse', () => ({role: 'general'})],
  ['their membership', 'care', () => ({status: 'deactivated'})],
])('a member who loses %s', (_name, role, getChange) => {
  let member;
  let groupId;
  let storeWithOldToken;

  beforeAll(async () => {
    member = await home.addMember(role);
    groupId = await openThread(server, [home.doctor, home.family, member], home.residentId);
    storeWithOldToken = await openMediaStore(member);
    await updateMember(member, getChange());
  });

  test('leaves the care-team thread', async () => {
    expect(await getMemberIds(careTeamId)).not.toContain(member.memberId);
  });

  test('leaves a group thread, which the others keep', async () => {
    expect(await getMemberIds(groupId)).toEqual(
      [home.doctor.memberId, home.family.memberId].sort(),
    );
  });

  test("cannot fetch the thread's files", async () => {
    const {key} = await storeCareTeamClip();
    await expect(storeWithOldToken.getUrl(key)).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

test('a reactivated member returns to their threads', async () => {
  const member = await home.addMember('nurse');
  const directId = await openThread(server, [home.doctor, member]);
  await updateMember(member, {status: 'deactivated'});

  await updateMember(member, {status: 'active'});

  expect(await getMemberIds(directId)).toContain(member.memberId);
  expect(await getMemberIds(careTeamId)).toContain(member.memberId);
});

describe('a deactivated nurse is in no thread', () => {
  let nurse;
  const deactivateNurse = () => updateMember(nurse, {status: 'deactivated'});

  beforeEach(async () => {
    nurse = await home.addMember('nurse');
  });

  const listThreadsOfNurse = async () =>
    (await home.listDocuments(CONVERSATIONS)).filter(({memberIds}) =>
      memberIds.includes(nurse.memberId),
    );

  test.each([
    ['an admission commits during the deactivation', deactivateNurse, () => home.addResident()],
    ['the deactivation commits during an admission', () => home.addResident(), deactivateNurse],
    [
      'the deactivation commits during the opening of a thread',
      () => openThread(server, [home.doctor, nurse]).catch(() => null),
      deactivateNurse,
    ],
  ])('when %s', async (_name, operation, competitor) => {
    await interleaveOperations(operation, competitor);
    expect(await listThreadsOfNurse()).toEqual([]);
  });
});

test('two racing member changes both reach the threads of later admissions', async () => {
  const leaving = await home.addMember('nurse');
  const joining = await home.addMember('general');

  await interleaveOperations(
    () => updateMember(joining, {role: 'care'}),
    () => updateMember(leaving, {status: 'deactivated'}),
  );

  const memberIds = await getMemberIds(getCareTeamConversationId(await home.addResident()));
  expect(memberIds).toContain(joining.memberId);
  expect(memberIds).not.toContain(leaving.memberId);
});
