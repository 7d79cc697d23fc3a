import {ALL_MEMBERS, describeResidentDocument, FACILITY_ID, STAFF} from '../support/personas';

const READERS_BY_AUDIENCE = {
  all: ALL_MEMBERS,
  staff: STAFF,
  family: ['admin', 'family', 'otherFamily'],
};

const describeAnnouncement = ([audience, readers]) => ({
  collection: 'announcements',
  variant: `for ${audience}`,
  build: () => ({path: 'announcements/lunch', data: {facilityId: FACILITY_ID, audience}}),
  asNonOwner: {read: readers},
});

export const ANNOUNCEMENT_EXPECTATIONS = [
  ...Object.entries(READERS_BY_AUDIENCE).map(describeAnnouncement),
  {
    collection: 'announcementReads',
    variant: 'of an announcement for staff',
    relatedDocuments: {'announcements/drill': {facilityId: FACILITY_ID, audience: 'staff'}},
    build: owner => ({
      path: `announcementReads/drill_${owner.id}`,
      data: {
        facilityId: FACILITY_ID,
        announcementId: 'drill',
        memberId: owner.id,
        readAt: new Date(0),
      },
    }),
    asOwner: {read: ALL_MEMBERS, create: STAFF},
    asNonOwner: {read: ['admin']},
  },
  describeResidentDocument('announcementReaderships', ['admin']),
];
