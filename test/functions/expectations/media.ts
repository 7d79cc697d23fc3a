import {setResidentPhotoCall, withdrawPhotoCall} from '../../../domain/photos/calls';
import {PHOTOS} from '../../../domain/photos/photo';
import {shareResultCall, withdrawResultCall} from '../../../domain/results/calls';
import {RESULT_FILES} from '../../../domain/results/resultFile';
import {addMediaRecord, createKey, RESULT_DETAILS} from '../../support/mediaRecords';

const addResult = home => addMediaRecord(home, RESULT_FILES, RESULT_DETAILS);

export const MEDIA_EXPECTATIONS = [
  {
    call: setResidentPhotoCall,
    allowedRoles: ['admin', 'doctor', 'nurse'],
    buildInput: ({facilityId, residentId}) => ({
      residentId,
      photoKey: createKey({facilityId, residentId, kind: 'profile'}),
    }),
  },
  {
    call: withdrawPhotoCall,
    allowedRoles: ['admin'],
    buildInput: async home => ({photoId: await addMediaRecord(home, PHOTOS)}),
  },
  {
    call: shareResultCall,
    allowedRoles: ['admin'],
    buildInput: async home => ({resultId: await addResult(home), sharedWithFamily: true}),
  },
  {
    call: withdrawResultCall,
    allowedRoles: ['admin', 'nurse'],
    buildInput: async home => ({resultId: await addResult(home)}),
  },
];
