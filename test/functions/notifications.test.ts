import {range} from 'es-toolkit';

import {ROLES} from '../../domain/access/rights';
import {ANNOUNCEMENTS} from '../../domain/announcements/announcement';
import {postAnnouncementCall} from '../../domain/announcements/calls';
import {updateMemberCall} from '../../domain/members/calls';
import {openConversationCall} from '../../domain/messages/calls';
import {DEVICE_TOKENS, getDeviceTokenId} from '../../domain/notifications/deviceToken';
import {PREFERENCES} from '../../domain/notifications/preferences';
import {addMilliseconds, HOUR_MS, MINUTE_MS} from '../../domain/time/duration';
import {notifyAlert} from '../../functions/src/notifications/notifyAlert';
import {notifyAnnouncement} from '../../functions/src/notifications/notifyAnnouncement';
import {notifyMessage} from '../../functions/src/notifications/notifyMessage';
import {notifyPhoto} from '../../functions/src/notifications/notifyPhoto';
import {createTestHome} from '../support/testHome';
import {setUpTestServer} from '../support/testServer';

jest.mock('../../functions/src/logFailure');

const PRIVATE_TEXT = /Fatima|Benaïssa|Amina|Diallo|Hélène|Marchand|Cedar|Warfarin|38\.5|slept/;
const PRIVATE_SENTENCE = 'Fatima slept badly, 38.5 °C';

const server = setUpTestServer();
const {firestore} = server.dependencies;
let home;
let sentMessages;
let errorCodeByToken;

const dependencies = {
  ...server.dependencies,
  pushSender: {
    sendEach: async messages => {
      sentMessages.push(...messages);
      const errorCodes = messages.map(({token}) => errorCodeByToken[token]);
      return {responses: errorCodes.map(code => ({success: !code, error: code && {code}}))};
    },
  },
};

const registerDevice = ({facilityId, memberId}, token, language = 'en') =>
  firestore
    .doc(`${DEVICE_TOKENS.path}/${getDeviceTokenId({memberId, token})}`)
    .set({facilityId, memberId, token, language});

const listNotifiedTokens = () => sentMessages.map(message => message.token).sort();

const listStoredTokens = async () =>
  (await home.listDocuments(DEVICE_TOKENS)).map(device => device.token);

const advanceClock = durationMs => server.setNow(addMilliseconds(server.getNow(), durationMs));

const postAnnouncement = async (audience = 'all') => {
  const input = {title: PRIVATE_SENTENCE, body: PRIVATE_SENTENCE, audience};
  const {announcementId} = await server.call(home.admin, postAnnouncementCall, input);
  await notifyAnnouncement.run(await server.get(ANNOUNCEMENTS, announcementId), dependencies);
  return announcementId;
};

const sendMessageToFamily = async () => {
  const {facilityId, residentId, nurse, family} = home;
  const input = {memberIds: [family.memberId], residentId};
  const {conversationId} = await server.call(nurse, openConversationCall, input);
  const sender = {senderId: nurse.memberId, senderName: 'Amina Diallo'};
  await notifyMessage.run(
    {...sender, facilityId, conversationId, text: PRIVATE_SENTENCE},
    dependencies,
  );
  return conversationId;
};

const uploadPhoto = () => {
  const {facilityId, residentId} = home;
  return notifyPhoto.run({facilityId, residentId, caption: PRIVATE_SENTENCE}, dependencies);
};

const raiseAlert = (kind, residentId = home.residentId) =>
  notifyAlert.run(
    {
      kind,
      residentId,
      facilityId: home.facilityId,
      residentName: 'Fatima Benaïssa',
      details: {medicineName: 'Warfarin 5 mg'},
    },
    dependencies,
  );

beforeAll(async () => {
  const foreignHome = await createTestHome(server);
  await registerDevice(foreignHome.nurse, 'foreignNurse');
  home = await createTestHome(server);
  home.otherFamily = await home.addMember('family', {
    residentIds: [await home.addResident({fullName: 'Marcel Dubreuil'})],
  });
});

beforeEach(async () => {
  sentMessages = [];
  errorCodeByToken = {};
  advanceClock(HOUR_MS);
  await firestore.recursiveDelete(firestore.collection(PREFERENCES.path));
  await Promise.all([...ROLES, 'otherFamily'].map(name => registerDevice(home[name], name)));
});

test.each([
  ['announcements', () => postAnnouncement()],
  ['messages', sendMessageToFamily],
  ['photos', uploadPhoto],
  ['alerts', () => raiseAlert('givenAfterStop')],
])('no push for %s holds a name, value or message text', async (_category, causePush) => {
  await causePush();

  expect(sentMessages).not.toHaveLength(0);
  expect(JSON.stringify(sentMessages)).not.toMatch(PRIVATE_TEXT);
});

describe('recipients', () => {
  test('an announcement reaches its audience but not its author', async () => {
    await postAnnouncement('staff');
    expect(listNotifiedTokens()).toEqual(['care', 'doctor', 'general', 'nurse']);
  });

  test('a message reaches the other members of its conversation, with its link', async () => {
    const conversationId = await sendMessageToFamily();
    expect(sentMessages).toMatchObject([
      {token: 'family', data: {link: `laylak://messages/${conversationId}`}},
    ]);
  });

  test('a photo reaches only the resident’s own family', async () => {
    await uploadPhoto();
    expect(sentMessages).toMatchObject([
      {token: 'family', data: {link: `laylak://photos?residentId=${home.residentId}`}},
    ]);
  });

  test('an alert reaches the facility’s doctors and nurses', async () => {
    await raiseAlert('givenAfterStop');
    expect(listNotifiedTokens()).toEqual(['doctor', 'nurse']);
    expect(sentMessages[0].data.link).toBe('laylak://alerts');
  });

  test('a toggle turns off its own category only', async () => {
    await firestore.doc(`${PREFERENCES.path}/${home.family.memberId}`).set({photos: false});

    await uploadPhoto();
    await sendMessageToFamily();

    expect(sentMessages.map(message => message.data.category)).toEqual(['messages']);
  });

  test('a push is in the language of its device', async () => {
    await registerDevice(home.family, 'family', 'ar');

    await sendMessageToFamily();

    expect(sentMessages[0].notification.title).toBe('رسالة جديدة');
  });
});

describe('throttling', () => {
  test('a missed round for 60 residents sends each nurse one push', async () => {
    await Promise.all(range(60).map(index => raiseAlert('missedDose', `resident${index}`)));
    expect(listNotifiedTokens()).toEqual(['nurse']);
  });

  test('doses that the next job run marks missed are pushed again', async () => {
    await raiseAlert('missedDose');
    advanceClock(5 * MINUTE_MS);
    await raiseAlert('missedDose');

    expect(listNotifiedTokens()).toEqual(['nurse', 'nurse']);
  });

  test('one resident’s alert does not suppress another’s', async () => {
    await raiseAlert('givenAfterStop', 'resident1');
    await raiseAlert('givenAfterStop', 'resident2');

    expect(listNotifiedTokens()).toEqual(['doctor', 'doctor', 'nurse', 'nurse']);
  });

  test('photos uploaded in a row send one push', async () => {
    await uploadPhoto();
    advanceClock(MINUTE_MS);
    await uploadPhoto();

    expect(sentMessages).toHaveLength(1);
  });
});

describe('device tokens', () => {
  test('a token that Firebase reports as dead is dropped', async () => {
    errorCodeByToken.family = 'messaging/registration-token-not-registered';

    await postAnnouncement('family');

    expect(await listStoredTokens()).not.toContain('family');
    expect(await listStoredTokens()).toContain('otherFamily');
  });

  test('a token is kept after a temporary failure', async () => {
    errorCodeByToken.family = 'messaging/server-unavailable';

    await uploadPhoto();

    expect(await listStoredTokens()).toContain('family');
  });

  test('deactivating a member removes their tokens', async () => {
    const leaver = await home.addMember('nurse');
    await registerDevice(leaver, 'leaver');

    await server.call(home.admin, updateMemberCall, {
      memberId: leaver.memberId,
      status: 'deactivated',
    });

    expect(await listStoredTokens()).not.toContain('leaver');
  });
});
