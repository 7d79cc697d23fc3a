import {randomBytes} from 'node:crypto';

import {buildMediaKey} from '../../domain/media/mediaKey';

export const createFileId = () => randomBytes(16).toString('hex');

export const createKey = (scope, mime = 'image/png') =>
  buildMediaKey({fileId: createFileId(), mime, ...scope});

/** Writes a photo or result document without a file. Returns its id. */
export const addMediaRecord = async (home, collection, fields = {}) => {
  const id = createFileId();
  await home.server.dependencies.firestore.doc(`${collection.path}/${id}`).set({
    facilityId: home.facilityId,
    residentId: home.residentId,
    uploadedBy: home.nurse.memberId,
    createdAt: home.server.getNow(),
    ...fields,
  });
  return id;
};

export const RESULT_DETAILS = {kind: 'lab', title: 'Blood count', resultDate: '2027-01-08'};
