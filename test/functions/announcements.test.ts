import {ANNOUNCEMENTS} from '../../domain/announcements/announcement';
import {postAnnouncementCall, removeAnnouncementCall} from '../../domain/announcements/calls';
import {countReaders, READERSHIPS} from '../../domain/announcements/readership';
import {inviteMemberCall, updateMemberCall} from '../../domain/members/calls';
import {countAnnouncementRead} from '../../functions/src/announcements/countAnnouncementRead';
import {createEmail, createTestHome} from '../support/testHome';
import {setUpTestServer} from '../support/testServer';

const STAFF_ROLES = ['admin', 'doctor', 'nurse', 'care', 'general'];

const server = setUpTestServer();
let home;

const postAnnouncement = async fields => {
  const input = {title: 'Lunch', body: 'Sunday.', audience: 'all', ...fields};
  return (await server.call(home.admin, postAnnouncementCall, input)).announcementId;
};

const countReceipt = (announcementId, {memberId}) =>
  countAnnouncementRead.run(
    {announcementId, memberId, readAt: server.getNow()},
    server.dependencies,
  );

beforeAll(async () => {
  home = await createTestHome(server);
  await server.call(home.admin, inviteMemberCall, {email: createEmail(), role: 'nurse'});
  const {memberId} = await home.addMember('care');
  await server.call(home.admin, updateMemberCall, {memberId, status: 'deactivated'});
});

test.each([
  ['all', [...STAFF_ROLES, 'family']],
  ['staff', STAFF_ROLES],
  ['family', ['family']],
])('the recipients of a post for %s are its active members', async (audience, expectedRoles) => {
  const readership = await server.get(READERSHIPS, await postAnnouncement({audience}));

  expect(readership.readAtByMemberId).toEqual(
    Object.fromEntries(expectedRoles.map(role => [home[role].memberId, null])),
  );
});

test('receipts that arrive at the same time are all counted', async () => {
  const announcementId = await postAnnouncement();

  await Promise.all(STAFF_ROLES.map(role => countReceipt(announcementId, home[role])));

  const readership = await server.get(READERSHIPS, announcementId);
  expect(countReaders(readership)).toEqual({readCount: 5, recipientCount: 6});
});

test('a late receipt does not bring a removed announcement back', async () => {
  const announcementId = await postAnnouncement();
  await server.call(home.admin, removeAnnouncementCall, {announcementId});

  await countReceipt(announcementId, home.nurse);

  expect(await server.get(ANNOUNCEMENTS, announcementId)).toBeNull();
  expect(await server.get(READERSHIPS, announcementId)).toBeNull();
});

test.each([
  ['title', '  ', 'required'],
  ['body', 'a'.repeat(4001), 'tooLong'],
  ['audience', 'doctors', 'invalid'],
])('an invalid %s is refused at its field', async (field, value, reason) => {
  await expect(postAnnouncement({[field]: value})).rejects.toMatchObject({
    code: 'invalid-argument',
    reason,
    details: {field},
  });
});
