import {buildPhoto, buildResult, RESIDENT_DOCUMENTS} from '../support/mediaDocuments';
import {CARE_TEAM, describeResidentDocument} from '../support/personas';

const RESULT_READERS = ['admin', 'doctor', 'nurse'];

export const MEDIA_EXPECTATIONS = [
  {
    collection: 'photos',
    relatedDocuments: RESIDENT_DOCUMENTS,
    build: owner => buildPhoto({uploadedBy: owner.id}),
    asOwner: {read: [...CARE_TEAM, 'family'], create: CARE_TEAM, delete: CARE_TEAM},
    asNonOwner: {read: [...CARE_TEAM, 'family']},
  },
  {
    collection: 'resultFiles',
    relatedDocuments: RESIDENT_DOCUMENTS,
    build: owner => buildResult({uploadedBy: owner.id}),
    asOwner: {read: RESULT_READERS, create: ['nurse']},
    asNonOwner: {read: RESULT_READERS},
  },
  {
    collection: 'resultFiles',
    variant: 'shared with family',
    relatedDocuments: RESIDENT_DOCUMENTS,
    build: owner => buildResult({uploadedBy: owner.id, sharedWithFamily: true}),
    asNonOwner: {read: [...RESULT_READERS, 'family']},
  },
  describeResidentDocument('withdrawnResults', []),
];
