import {defineCollection, type FacilityDocument} from '../store/collection';
import type {Announcement, AnnouncementRead} from './announcement';

/** The dashboard counts the unread announcements of this many days, today included. */
export const UNREAD_WINDOW_DAYS = 30;

/** Who has read an announcement, under its id. The server derives it from the read receipts. */
export type Readership = FacilityDocument & {
  /** One key per recipient, fixed at posting. The value is null until they open the announcement. */
  readAtByMemberId: Record<string, Date | null>;
  isReadByAll: boolean;
  createdAt: Date;
};

export type ReaderCounts = {readCount: number; recipientCount: number};

export const READERSHIPS = defineCollection<Readership>('announcementReaderships');

export const buildReadership = (
  {id, facilityId, createdAt}: Announcement,
  recipientIds: string[],
): Readership => ({
  id,
  facilityId,
  createdAt,
  readAtByMemberId: Object.fromEntries(recipientIds.map(memberId => [memberId, null])),
  isReadByAll: recipientIds.length === 0,
});

/** Ignores a repeated receipt, and one from a member who was not a recipient. */
export const applyReadReceipt = (
  readership: Readership,
  {memberId, readAt}: Pick<AnnouncementRead, 'memberId' | 'readAt'>,
): Readership => {
  if (readership.readAtByMemberId[memberId] !== null) {
    return readership;
  }
  const readAtByMemberId = {...readership.readAtByMemberId, [memberId]: readAt};
  const isReadByAll = !Object.values(readAtByMemberId).includes(null);
  return {...readership, readAtByMemberId, isReadByAll};
};

export const countReaders = ({readAtByMemberId}: Readership): ReaderCounts => {
  const readTimes = Object.values(readAtByMemberId);
  return {
    readCount: readTimes.filter(readAt => readAt !== null).length,
    recipientCount: readTimes.length,
  };
};
