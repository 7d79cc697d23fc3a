import {range} from 'es-toolkit';

import {openThread, sendMessage} from '../../dev/backend/directMessages';
import {TAB_SETTINGS} from '../../dev/browser/tabSettings';
import {renderPicture} from '../../dev/demo/demoFiles';
import {GARDEN} from '../../dev/demo/demoPictures';
import {DEMO_PASSWORD} from '../../dev/demo/logins';
import {updateMemberCall} from '../../domain/members/calls';
import {getCareTeamConversationId} from '../../domain/messages/conversation';
import {queryMessages} from '../../domain/messages/queries';
import {addMilliseconds, MINUTE_MS} from '../../domain/time/duration';
import {
  clickButton,
  clickTab,
  fillField,
  getButton,
  getText,
  navigateTo,
  selectFromList,
  setOffline,
} from './support/device';
import {listStorageKeys} from './support/deviceStorage';
import {expect, test} from './support/fixtures';
import {setTabSetting} from './support/media';

const COMMIT_URL = /documents:commit/;

const getCareTeamId = home => getCareTeamConversationId(home.residentId);

const getCareTeamPath = home => `/messages/${getCareTeamId(home)}`;

const listCareTeamMessages = home =>
  home.server.list(queryMessages({conversationId: getCareTeamId(home)}));

const sendText = async (page, text) => {
  await fillField(page, 'Message', text);
  await clickButton(page, 'Send');
};

const waitForRecordedSeconds = (page, seconds) =>
  page.waitForFunction(
    minimum => Number(document.querySelector('[role="timer"]')?.textContent.slice(2, 4)) >= minimum,
    seconds,
  );

const holdRecordButton = async (page, seconds) => {
  await getButton(page, 'Record a voice message').hover();
  await page.mouse.down();
  await waitForRecordedSeconds(page, seconds);
};

const decodeDurationSeconds = (page, url) =>
  page.evaluate(async clipUrl => {
    const bytes = await (await fetch(clipUrl, {cache: 'no-store'})).arrayBuffer();
    return (await new OfflineAudioContext(1, 1, 8000).decodeAudioData(bytes)).duration;
  }, url);

const restartWhenStored = async (page, keyPrefix, expectedCount) => {
  await expect
    .poll(async () => (await listStorageKeys(page)).filter(key => key.startsWith(keyPrefix)))
    .toHaveLength(expectedCount);
  await page.reload();
};

const switchAccount = async (page, member) => {
  await navigateTo(page, '/me');
  await clickButton(page, 'Sign out');
  await fillField(page, 'E-mail', member.email);
  await fillField(page, 'Password', DEMO_PASSWORD);
  await clickButton(page, 'Sign in');
  await clickTab(page, 'Messages');
};

test('acceptance check 8: the nurse receives a playable 10 s clip from family', async ({
  openDevice,
  home,
}) => {
  const conversationId = await openThread(home.server, [home.family, home.nurse], home.residentId);
  const family = await openDevice(home.family, {
    path: `/messages/${conversationId}`,
  });
  const nurse = await openDevice(home.nurse, {path: '/messages'});

  await holdRecordButton(family, 10);
  await family.mouse.up();

  await nurse.getByRole('button', {name: /Karim Benaïssa.*Voice message/}).click();
  const clipRequest = nurse.waitForRequest(request => request.resourceType() === 'media');
  await nurse.getByRole('button', {name: /^Play voice message, 0:1\d$/}).click();
  await expect(getText(nurse, /^0:0[1-9] of 0:1\d$/)).toBeVisible();
  const durationSeconds = await decodeDurationSeconds(nurse, (await clipRequest).url());
  const [{durationMs}] = await home.server.list(queryMessages({conversationId}));
  expect(durationMs).toBeGreaterThanOrEqual(10_000);
  expect(Math.abs(durationSeconds - durationMs / 1000)).toBeLessThan(2);
});

test('a message is unread until its thread is opened beside the list', async ({
  openDevice,
  home,
}) => {
  const nurse = await openDevice(home.nurse, {path: '/new-conversation'});
  const family = await openDevice(home.family, {device: 'tablet'});
  await selectFromList(nurse, 'About', 'Fatima');
  await nurse.getByRole('checkbox', {name: 'Karim Benaïssa'}).click();
  await clickButton(nurse, 'Write to 1 person');
  await sendText(nurse, 'She slept well.');

  await clickTab(family, 'Unread: 1 Messages');
  await family.getByRole('button', {name: /Amina Diallo.*She slept well.*Unread: 1/}).click();

  await expect(getText(family, /^She slept well.$/)).toBeVisible();
  await expect(family.getByRole('img', {name: 'Unread'})).toHaveCount(0);
});

test('sliding during a hold discards the recording', async ({openDevice, home}) => {
  const page = await openDevice(home.family, {path: getCareTeamPath(home)});
  await holdRecordButton(page, 1);

  await page.mouse.move(100, 800, {steps: 4});
  await expect(getText(page, 'Release to cancel')).toBeVisible();
  await page.mouse.up();

  await sendText(page, 'No clip');
  await expect.poll(() => listCareTeamMessages(home)).toMatchObject([{kind: 'text'}]);
});

test('a denied microphone is explained, with a link to settings', async ({openDevice, home}) => {
  const page = await openDevice(home.family, {path: getCareTeamPath(home)});
  await setTabSetting(page, TAB_SETTINGS.deniedPermissions, 'microphone');

  await clickButton(page, 'Record a voice message');

  await expect(page.getByRole('alert')).toContainText('not allowed to use the microphone');
  await expect(getButton(page, 'Open settings')).toBeVisible();
});

test('text and a clip sent offline survive a restart and arrive once, in order', async ({
  openDevice,
  home,
}) => {
  const page = await openDevice(home.family, {
    path: getCareTeamPath(home),
    hasDevBar: true,
  });
  await expect(getText(page, 'No messages yet')).toBeVisible();
  await setOffline(page, true);
  await sendText(page, 'Good morning');
  await clickButton(page, 'Record a voice message');
  await waitForRecordedSeconds(page, 1);
  await clickButton(page, 'Stop recording');
  await clickButton(page, 'Send');

  await restartWhenStored(page, 'unsent/', 2);
  await expect(getText(page, /^Not sent$/)).toHaveCount(2);
  await setOffline(page, false);

  await expect(getText(page, /^Sent · /)).toHaveCount(2);
  expect(await listCareTeamMessages(home)).toMatchObject([{kind: 'voice'}, {text: 'Good morning'}]);
});

test('a message whose acknowledgement was lost is not stored twice', async ({openDevice, home}) => {
  const page = await openDevice(home.family, {path: getCareTeamPath(home)});
  await page.route(
    COMMIT_URL,
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );

  const abortedCommit = page.waitForEvent('requestfailed', request =>
    COMMIT_URL.test(request.url()),
  );

  await sendText(page, 'First');
  await abortedCommit;
  await sendText(page, 'Second');

  await expect(getText(page, /^Sent · /)).toHaveCount(2);
  expect(await listCareTeamMessages(home)).toMatchObject([{text: 'Second'}, {text: 'First'}]);
});

test('a draft with a photo survives a restart and is then sent', async ({openDevice, home}) => {
  const page = await openDevice(home.care, {path: getCareTeamPath(home)});
  await clickButton(page, 'Add a photo');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose from library');
  const {bytes, mime} = await renderPicture(GARDEN);
  await (
    await fileChooser
  ).setFiles({name: 'garden.png', mimeType: mime, buffer: Buffer.from(bytes)});

  await restartWhenStored(page, 'drafts/', 1);
  await expect(getButton(page, 'Remove the photo')).toBeVisible();
  await sendText(page, 'In the garden');

  await expect(getButton(page, 'Photo from Tomás Ferreira').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1000,
  );
  expect(await listCareTeamMessages(home)).toMatchObject([{kind: 'photo', text: 'In the garden'}]);
});

test("a draft outlasts a sign-out, and the device's next user does not see it", async ({
  openDevice,
  home,
}) => {
  const page = await openDevice(home.nurse, {path: getCareTeamPath(home)});
  const messageField = page.getByRole('textbox', {name: 'Message'});
  await fillField(page, 'Message', 'Unfinished');

  await switchAccount(page, home.care);
  await navigateTo(page, getCareTeamPath(home));
  await expect(messageField).toHaveValue('');

  await switchAccount(page, home.nurse);
  await navigateTo(page, getCareTeamPath(home));
  await expect(messageField).toHaveValue('Unfinished');
});

test('text over 4,000 characters is kept but cannot be sent', async ({openDevice, home}) => {
  const page = await openDevice(home.family, {path: getCareTeamPath(home)});

  await fillField(page, 'Message', 'a'.repeat(4003));

  await expect(page.getByRole('alert')).toContainText('Please remove 3.');
  await expect(getButton(page, 'Send')).toBeDisabled();
});

test('a long thread opens at its end and loads earlier pages in place', async ({
  openDevice,
  home,
  server,
}) => {
  for (const index of range(32)) {
    server.setNow(addMilliseconds(server.getNow(), MINUTE_MS));
    await sendMessage(server, home.nurse, getCareTeamId(home), {text: `Update ${index}.`});
  }
  const page = await openDevice(home.family, {path: getCareTeamPath(home)});
  await expect(getText(page, 'Update 31.')).toBeInViewport();
  await getText(page, 'Update 31.').hover();
  const scrollUpTo = locator =>
    expect(async () => {
      await page.mouse.wheel(0, -5000);
      await expect(locator).toBeInViewport({timeout: 500});
    }).toPass();

  await scrollUpTo(getButton(page, 'Show earlier messages'));
  await clickButton(page, 'Show earlier messages');

  await scrollUpTo(getText(page, 'Update 0.'));
});

test('an open thread closes to a relative who loses the link', async ({
  openDevice,
  home,
  server,
}) => {
  await sendMessage(server, home.nurse, getCareTeamId(home), {text: 'She slept well.'});
  const page = await openDevice(home.family, {path: getCareTeamPath(home)});
  await expect(getText(page, 'She slept well.')).toBeVisible();

  await server.call(home.admin, updateMemberCall, {
    memberId: home.family.memberId,
    residentIds: [await home.addResident({fullName: 'Marcel Dubreuil'})],
  });

  await expect(page.getByRole('alert')).toContainText('You may no longer be part of it.');
  await expect(page.getByText('She slept well.')).toHaveCount(0);
});
