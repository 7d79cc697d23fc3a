import {serverTimestamp} from 'firebase/firestore';

import {buildMediaKey} from '../../../domain/media/mediaKey';
import {FACILITY_ID, OTHER_RESIDENT_ID, RESIDENT_ID} from './personas';

export const FILE_ID = '0123456789abcdef0123456789abcdef';

export const RESIDENT_DOCUMENTS = {
  [`residents/${RESIDENT_ID}`]: {facilityId: FACILITY_ID, status: 'active'},
  [`residents/${OTHER_RESIDENT_ID}`]: {facilityId: FACILITY_ID, status: 'active'},
  'residents/former': {facilityId: FACILITY_ID, status: 'discharged'},
  'residents/foreign': {facilityId: 'elsewhere', status: 'active'},
};

export const buildKey = parts =>
  buildMediaKey({
    facilityId: FACILITY_ID,
    residentId: RESIDENT_ID,
    fileId: FILE_ID,
    mime: 'image/jpeg',
    ...parts,
  });

const buildUpload = (collection, kind, {residentId = RESIDENT_ID, ...fields}) => ({
  path: `${collection}/${FILE_ID}`,
  data: {
    facilityId: FACILITY_ID,
    residentId,
    fileKey: buildKey({kind, residentId}),
    uploadedBy: 'nurse',
    createdAt: serverTimestamp(),
    ...fields,
  },
});

export const buildPhoto = fields => buildUpload('photos', 'photo', {caption: null, ...fields});

export const buildResult = fields =>
  buildUpload('resultFiles', 'result', {
    kind: 'imaging',
    title: 'Chest X-ray',
    resultDate: '2027-01-08',
    mime: 'image/jpeg',
    sharedWithFamily: false,
    ...fields,
  });
