import {
  ALL_MEMBERS,
  describeResidentDocument,
  FACILITY_ID,
  RESIDENT_ID,
  STAFF,
} from '../support/personas';

const buildMemberCard = role => () => ({
  path: 'memberCards/someoneElse',
  data: {facilityId: FACILITY_ID, role},
});

const ROLES = [...STAFF, 'family'];

export const CORE_EXPECTATIONS = [
  {
    collection: 'facilities',
    build: () => ({path: `facilities/${FACILITY_ID}`, data: {name: 'Cedar House'}}),
    asNonOwner: {read: ALL_MEMBERS},
  },
  {
    collection: 'members',
    build: owner => ({
      path: 'members/subject',
      data: {
        facilityId: FACILITY_ID,
        authUserId: owner.authUserId,
        role: 'admin',
        status: 'active',
      },
    }),
    asNonOwner: {read: ['admin']},
    asOwner: {
      read: [
        ...ALL_MEMBERS,
        ...ROLES.map(role => `deactivated-${role}`),
        ...ROLES.map(role => `foreign-${role}`),
        'noFacility',
      ],
    },
  },
  {
    collection: 'memberCards',
    variant: 'of staff',
    build: buildMemberCard('nurse'),
    asNonOwner: {read: ALL_MEMBERS},
  },
  {
    collection: 'memberCards',
    variant: 'of a relative',
    relatedDocuments: {
      'members/someoneElse': {facilityId: FACILITY_ID, residentIds: [RESIDENT_ID]},
    },
    build: buildMemberCard('family'),
    asNonOwner: {read: [...STAFF, 'family']},
  },
  describeResidentDocument('auditEvents', ['admin']),
  describeResidentDocument('counters', []),
  describeResidentDocument('rateLimits', []),
  describeResidentDocument('receipts', []),
];
