import {ALL_MEMBERS, describeResidentDocument, FACILITY_ID} from '../support/personas';

export const NOTIFICATION_EXPECTATIONS = [
  {
    collection: 'preferences',
    build: owner => ({
      path: `preferences/${owner.id}`,
      data: {facilityId: FACILITY_ID, memberId: owner.id, messages: false},
    }),
    asOwner: {read: ALL_MEMBERS, create: ALL_MEMBERS, update: ALL_MEMBERS},
    asNonOwner: {},
  },
  {
    collection: 'deviceTokens',
    build: owner => ({
      path: `deviceTokens/${owner.id}_token:1`,
      data: {facilityId: FACILITY_ID, memberId: owner.id, token: 'token:1', language: 'ar'},
    }),
    asOwner: {create: ALL_MEMBERS, update: ALL_MEMBERS, delete: ALL_MEMBERS},
    asNonOwner: {},
  },
  describeResidentDocument('pushThrottles', []),
];
