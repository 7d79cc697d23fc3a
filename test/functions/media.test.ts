import {AUDIT_EVENTS} from '../../domain/audit/auditEvent';
import {FAMILY_SUMMARIES} from '../../domain/family/familySummary';
import {setResidentPhotoCall, withdrawPhotoCall} from '../../domain/photos/calls';
import {PHOTOS} from '../../domain/photos/photo';
import {saveResidentCall, setResidentStatusCall} from '../../domain/residents/calls';
import {RESIDENT_CARDS, RESIDENTS} from '../../domain/residents/resident';
import {shareResultCall, withdrawResultCall} from '../../domain/results/calls';
import {RESULT_FILES} from '../../domain/results/resultFile';
import {WITHDRAWN_RESULTS} from '../../domain/results/withdrawnResult';
import {addMediaRecord, createKey, RESULT_DETAILS} from '../support/mediaRecords';
import {createTestHome, RESIDENT_PROFILE} from '../support/testHome';
import {setUpTestServer} from '../support/testServer';

const server = setUpTestServer();
let home;

beforeAll(async () => {
  home = await createTestHome(server);
});

describe('setResidentPhoto', () => {
  const setPhoto = async (residentId, keyParts = {}) => {
    const {facilityId} = home;
    const photoKey = createKey({facilityId, residentId, kind: 'profile', ...keyParts});
    await server.call(home.nurse, setResidentPhotoCall, {residentId, photoKey});
    return photoKey;
  };

  test('updates the record, the card and the family summary', async () => {
    const photoKey = await setPhoto(home.residentId);
    for (const collection of [RESIDENTS, RESIDENT_CARDS, FAMILY_SUMMARIES]) {
      expect(await server.get(collection, home.residentId)).toMatchObject({photoKey});
    }
  });

  test('survives a profile edit that was opened before it', async () => {
    const residentId = await home.addResident();
    const photoKey = await setPhoto(residentId);
    const edit = {...RESIDENT_PROFILE, residentId, revision: 1, room: '7'};
    await server.call(home.doctor, saveResidentCall, edit);
    expect(await server.get(RESIDENTS, residentId)).toMatchObject({photoKey, room: '7'});
  });

  test.each([{residentId: 'other'}, {facilityId: 'other'}, {kind: 'result'}])(
    'refuses a key with %j',
    keyParts => expect(setPhoto(home.residentId, keyParts)).rejects.toThrow('photoKey'),
  );

  test('refuses a discharged resident', async () => {
    const residentId = await home.addResident();
    await server.call(home.admin, setResidentStatusCall, {residentId, status: 'discharged'});
    await expect(setPhoto(residentId)).rejects.toThrow('residentReadOnly');
  });
});

test('withdrawPhoto is audited for a photo without a caption', async () => {
  const photoId = await addMediaRecord(home, PHOTOS, {caption: null});
  await server.call(home.admin, withdrawPhotoCall, {photoId});
  expect(await home.listDocuments(AUDIT_EVENTS, {documentId: photoId})).toMatchObject([
    {action: 'withdrawPhoto', memberId: home.admin.memberId, after: null},
  ]);
});

describe('results', () => {
  let resultId;

  beforeEach(async () => {
    const fields = {...RESULT_DETAILS, sharedWithFamily: false};
    resultId = await addMediaRecord(home, RESULT_FILES, fields);
  });

  test('shareResult is audited', async () => {
    await server.call(home.admin, shareResultCall, {resultId, sharedWithFamily: true});
    expect(await home.listDocuments(AUDIT_EVENTS, {documentId: resultId})).toMatchObject([
      {before: {sharedWithFamily: false}, after: {sharedWithFamily: true}},
    ]);
  });

  test('withdrawResult moves the result to the archive', async () => {
    await server.call(home.admin, withdrawResultCall, {resultId});
    expect(await server.get(RESULT_FILES, resultId)).toBeNull();
    expect(await server.get(WITHDRAWN_RESULTS, resultId)).toMatchObject({
      ...RESULT_DETAILS,
      withdrawnBy: home.admin.memberId,
    });
  });

  test('withdrawResult refuses a nurse who did not upload it', async () => {
    const otherNurse = await home.addMember('nurse');
    await expect(server.call(otherNurse, withdrawResultCall, {resultId})).rejects.toThrow(
      'permission-denied',
    );
  });
});
