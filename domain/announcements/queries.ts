import type {FacilityScope, Query} from '../store/query';
import {
  type Announcement,
  ANNOUNCEMENT_READS,
  type AnnouncementRead,
  ANNOUNCEMENTS,
  type Audience,
} from './announcement';
import {type Readership, READERSHIPS} from './readership';

export const queryAnnouncements = ({
  facilityId,
  audiences,
}: FacilityScope & {audiences: Audience[]}): Query<Announcement> => ({
  collection: ANNOUNCEMENTS,
  filters: [
    ['facilityId', '==', facilityId],
    ['audience', 'in', audiences],
  ],
  orderBy: [['createdAt', 'desc']],
});

export const queryReadReceipts = ({
  facilityId,
  memberId,
  announcementIds,
}: FacilityScope & {memberId: string; announcementIds: string[]}): Query<AnnouncementRead> => ({
  collection: ANNOUNCEMENT_READS,
  filters: [
    ['facilityId', '==', facilityId],
    ['memberId', '==', memberId],
    ['announcementId', 'in', announcementIds],
  ],
});

export const queryIncompleteReaderships = ({
  facilityId,
  since,
}: FacilityScope & {since: Date}): Query<Readership> => ({
  collection: READERSHIPS,
  filters: [
    ['facilityId', '==', facilityId],
    ['isReadByAll', '==', false],
    ['createdAt', '>=', since],
  ],
  orderBy: [['createdAt', 'desc']],
});
