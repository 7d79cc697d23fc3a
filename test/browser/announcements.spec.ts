import {postAnnouncementCall} from '../../domain/announcements/calls';
import {updateMemberCall} from '../../domain/members/calls';
import {chooseOption, clickButton, clickTab, fillField, getButton, getText} from './support/device';
import {expect, test} from './support/fixtures';

const readAnnouncement = async (page, title, body) => {
  await getText(page, title).click();
  await expect(getText(page, body)).toBeVisible();
  await clickButton(page, 'Back');
};

test('acceptance check 9: the author sees "2 of 5" once two members have opened the post', async ({
  openDevice,
  home,
}) => {
  const {memberId} = home.care;
  await home.server.call(home.admin, updateMemberCall, {memberId, status: 'deactivated'});
  const admin = await openDevice(home.admin, {path: '/announcements'});
  await clickButton(admin, 'Write');
  await fillField(admin, 'Title', 'Family lunch');
  await fillField(admin, 'Text', 'Sunday at 12:30.');
  await chooseOption(admin, 'Everyone');
  await clickButton(admin, 'Post the announcement');
  await expect(getText(admin, 'Read by 0 of 5')).toBeVisible();

  for (const member of [home.general, home.family]) {
    const reader = await openDevice(member);
    await clickButton(reader, 'Announcements, some unread');
    await readAnnouncement(reader, 'Family lunch', 'Sunday at 12:30.');
    await readAnnouncement(reader, 'Family lunch', 'Sunday at 12:30.');
    await expect(getText(reader, /^New$/)).toHaveCount(0);
  }

  await getText(admin, 'Read by 2 of 5').click();
  await clickButton(admin, 'See who has read it');
  await expect(getText(admin, 'Read by 3 of 5')).toBeVisible();
  await expect(getText(admin, 'Karim Benaïssa')).toBeVisible();
  await clickTab(admin, 'Not yet');
  await expect(getText(admin, 'Amina Diallo')).toBeVisible();
  await expect(getText(admin, 'Karim Benaïssa')).toHaveCount(0);
});

test('the dashboard tile counts the unread posts of 30 days, and opens them', async ({
  openDevice,
  home,
  setClock,
}) => {
  for (const date of ['2026-12-12', '2026-12-13', '2027-01-11']) {
    setClock(`${date} 07:00`);
    const input = {title: `Post of ${date}`, body: 'News.', audience: 'staff'};
    await home.server.call(home.admin, postAnnouncementCall, input);
  }
  const admin = await openDevice(home.admin);

  await getButton(admin, '2 Unread announcements').click();

  await expect(getText(admin, /^Post of/)).toHaveText(['Post of 2027-01-11', 'Post of 2026-12-13']);
});
