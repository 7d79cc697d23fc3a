import {DirectServer} from '../../dev/backend/directServer';
import {getOrigin} from '../../dev/backend/environment';
import {
  openMediaStore,
  storeFile,
  uploadPhoto,
  uploadProfilePhoto,
  uploadResult,
} from '../../dev/media/directUploads';
import {createHttpMediaStore} from '../../dev/media/httpMediaStore';
import {ROLES} from '../../domain/access/rights';
import {updateMemberCall} from '../../domain/members/calls';
import {openConversationCall} from '../../domain/messages/calls';
import {withdrawPhotoCall} from '../../domain/photos/calls';
import {shareResultCall, withdrawResultCall} from '../../domain/results/calls';
import {createKey, RESULT_DETAILS} from '../support/mediaRecords';
import {describeMediaStoreContract} from '../support/mediaStoreContract';
import {createEmail, createTestHome} from '../support/testHome';

const CARE_TEAM = ['admin', 'doctor', 'nurse', 'care'];
const RESULT_READERS = ['admin', 'doctor', 'nurse'];
const FILE = {bytes: Uint8Array.of(1, 2, 3), mime: 'image/png'};

// The dev server verifies the ID tokens of the default project.
const server = new DirectServer();
const storesByCaller = {};
let home;

beforeAll(async () => {
  home = await createTestHome(server);
  const callers = {
    ...Object.fromEntries(ROLES.map(role => [role, home[role]])),
    otherFamily: await home.addMember('family', {residentIds: [await home.addResident()]}),
    foreignAdmin: await server.createFacility(createEmail(), {
      name: 'Elsewhere',
      displayName: 'Foreign Admin',
      timezone: 'Europe/Paris',
      currency: 'EUR',
    }),
    deactivatedNurse: await home.addMember('nurse'),
    noFacility: await server.createAccount(createEmail()),
  };
  for (const [name, caller] of Object.entries(callers)) {
    storesByCaller[name] = await openMediaStore(caller);
  }
  storesByCaller.signedOut = createHttpMediaStore(getOrigin('devServer'), async () => undefined);
  await server.call(home.admin, updateMemberCall, {
    memberId: callers.deactivatedNurse.memberId,
    status: 'deactivated',
  });
});
afterAll(() => server.close());

const buildUpload = uploader => ({uploader, residentId: home.residentId, file: FILE});
const addPhoto = () => uploadPhoto(server, buildUpload(home.care), null);
const addResult = () => uploadResult(server, buildUpload(home.nurse), RESULT_DETAILS);

const setShared = (result, sharedWithFamily) =>
  server.call(home.admin, shareResultCall, {resultId: result.id, sharedWithFamily});

const openFamilyNurseThread = async () => {
  const {conversationId} = await server.call(home.family, openConversationCall, {
    memberIds: [home.nurse.memberId],
    residentId: home.residentId,
  });
  return {facilityId: home.facilityId, conversationId, kind: 'voice'};
};

const listAllowedCallers = async action => {
  const allowed = [];
  for (const [name, store] of Object.entries(storesByCaller)) {
    await action(store).then(
      () => allowed.push(name),
      error => expect(error.code).toBe('permission-denied'),
    );
  }
  return allowed;
};

const listReaders = key => listAllowedCallers(store => store.getUrl(key));

const listUploaders = scope =>
  listAllowedCallers(store =>
    scope.kind === 'voice'
      ? store.put(createKey(scope, 'audio/mp4'), FILE.bytes, 'audio/mp4')
      : store.put(createKey(scope), FILE.bytes, FILE.mime),
  );

describeMediaStoreContract(async () => ({
  store: storesByCaller.nurse,
  facilityId: home.facilityId,
  residentId: home.residentId,
}));

describe('getUrl', () => {
  test('gives a profile photo to all staff and the linked family', async () => {
    const key = await uploadProfilePhoto(server, buildUpload(home.nurse));
    expect(await listReaders(key)).toEqual([...CARE_TEAM, 'general', 'family']);
  });

  test('gives an album photo to the care team and the linked family', async () => {
    expect(await listReaders((await addPhoto()).fileKey)).toEqual([...CARE_TEAM, 'family']);
  });

  test('gives a withdrawn photo only to its uploader', async () => {
    const photo = await addPhoto();
    await server.call(home.admin, withdrawPhotoCall, {photoId: photo.id});
    expect(await listReaders(photo.fileKey)).toEqual(['care']);
  });

  test('keeps an unshared result from family and care staff', async () => {
    expect(await listReaders((await addResult()).fileKey)).toEqual(RESULT_READERS);
  });

  test('gives a shared result to the linked family and no other', async () => {
    const result = await addResult();
    await setShared(result, true);
    expect(await listReaders(result.fileKey)).toEqual([...RESULT_READERS, 'family']);
  });

  test('gives a withdrawn result to nobody', async () => {
    const result = await addResult();
    await server.call(home.nurse, withdrawResultCall, {resultId: result.id});
    expect(await listReaders(result.fileKey)).toEqual([]);
  });

  test('gives a voice clip only to the members of its conversation', async () => {
    const scope = await openFamilyNurseThread();
    const {key} = await storeFile(home.family, scope, {...FILE, mime: 'audio/mp4'});
    expect(await listReaders(key)).toEqual(['nurse', 'family']);
  });

  test('returns a URL that stops working when the result is unshared', async () => {
    const result = await addResult();
    await setShared(result, true);
    const url = await storesByCaller.family.getUrl(result.fileKey);
    await setShared(result, false);
    expect((await fetch(url)).status).toBe(403);
  });
});

describe('put', () => {
  test.each([
    ['profile', RESULT_READERS],
    ['photo', CARE_TEAM],
    ['result', ['nurse']],
  ])('accepts kind %s only from %j', async (kind, expected) => {
    const {facilityId, residentId} = home;
    expect(await listUploaders({facilityId, residentId, kind})).toEqual(expected);
  });

  test('accepts a voice clip only from the members of its conversation', async () => {
    expect(await listUploaders(await openFamilyNurseThread())).toEqual(['nurse', 'family']);
  });

  test('refuses a type that differs from the extension of the key', async () => {
    const key = createKey({
      facilityId: home.facilityId,
      residentId: home.residentId,
      kind: 'photo',
    });
    await expect(storesByCaller.nurse.put(key, FILE.bytes, 'text/html')).rejects.toThrow(
      'mediaWrongType',
    );
  });
});

describe('remove', () => {
  test('deletes an album photo only for its uploader or an admin', async () => {
    const removeNewPhoto = async store => store.remove((await addPhoto()).fileKey);
    expect(await listAllowedCallers(removeNewPhoto)).toEqual(['admin', 'care']);
  });

  test('keeps the file of a saved result', async () => {
    const {fileKey} = await addResult();
    expect(await listAllowedCallers(store => store.remove(fileKey))).toEqual([]);
  });

  test('keeps the current profile photo', async () => {
    const key = await uploadProfilePhoto(server, buildUpload(home.nurse));
    expect(await listAllowedCallers(store => store.remove(key))).toEqual([]);
  });
});
