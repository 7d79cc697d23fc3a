import {chunk} from 'es-toolkit';
import {doc, setDoc} from 'firebase/firestore';

import {
  type Announcement,
  ANNOUNCEMENT_READS,
  type AnnouncementRead,
  ANNOUNCEMENTS,
  getReadReceiptId,
  listReadableAudiences,
} from '../../../domain/announcements/announcement';
import {
  queryAnnouncements,
  queryIncompleteReaderships,
  queryReadReceipts,
} from '../../../domain/announcements/queries';
import {
  type Readership,
  READERSHIPS,
  UNREAD_WINDOW_DAYS,
} from '../../../domain/announcements/readership';
import {MAX_IN_FILTER_SIZE, type Query} from '../../../domain/store/query';
import {addDays} from '../../../domain/time/localDate';
import {getStartOfDay} from '../../../domain/time/zone';
import type {Backend} from '../../shared/ports/services';
import {useFacility, useMember, useToday} from '../session/useSession';
import {
  type LiveData,
  type LivePages,
  useLiveDocument,
  useLivePages,
  useLiveQuery,
  useLiveTargets,
} from './live/useLive';

const LATEST_COUNT = 5;

const useAnnouncementsQuery = (): Query<Announcement> => {
  const {facilityId, role} = useMember();
  return queryAnnouncements({facilityId, audiences: listReadableAudiences(role)});
};

export const useAnnouncementPages = (): LivePages<Announcement> =>
  useLivePages(useAnnouncementsQuery());

export const useLatestAnnouncements = (): LiveData<Announcement[]> =>
  useLiveQuery({...useAnnouncementsQuery(), limit: LATEST_COUNT});

/** A removed announcement is left out of the result. */
export const useAnnouncementsById = (announcementIds: string[]): LiveData<Announcement[]> =>
  useLiveTargets(announcementIds.map(id => ({collection: ANNOUNCEMENTS, id})));

/** Selects the announcements without a receipt from the signed-in member. Empty while loading. */
export const useUnopenedAnnouncements = (
  announcements: readonly Announcement[] = [],
): Announcement[] => {
  const {facilityId, id: memberId} = useMember();
  const ids = announcements.map(announcement => announcement.id);
  const receipts = useLiveTargets(
    chunk(ids, MAX_IN_FILTER_SIZE).map(announcementIds =>
      queryReadReceipts({facilityId, memberId, announcementIds}),
    ),
  ).data;
  if (!receipts) {
    return [];
  }
  const openedIds = new Set(receipts.map(receipt => receipt.announcementId));
  return announcements.filter(announcement => !openedIds.has(announcement.id));
};

/** The ids that carry an unread mark. A member's own posts never do. */
export const useUnreadIds = (announcements: readonly Announcement[] | undefined): string[] => {
  const member = useMember();
  return useUnopenedAnnouncements(announcements)
    .filter(announcement => announcement.authorId !== member.id)
    .map(announcement => announcement.id);
};

/** For admins only. */
export const useReadership = (announcementId: string): LiveData<Readership | null> =>
  useLiveDocument(READERSHIPS, announcementId);

/** The recent announcements that a recipient has not read. For admins only. */
export const useIncompleteReaderships = (): LiveData<Readership[]> => {
  const {id: facilityId, timezone} = useFacility();
  const firstDate = addDays(useToday(), 1 - UNREAD_WINDOW_DAYS);
  const since = getStartOfDay(firstDate, timezone);
  return useLiveQuery(queryIncompleteReaderships({facilityId, since}));
};

/** Offline, the promise stays pending and the SDK sends the receipt on reconnect. */
export const saveReadReceipt = (
  {firestore}: Backend,
  receipt: Omit<AnnouncementRead, 'id'>,
): Promise<void> => {
  const receiptId = getReadReceiptId(receipt.announcementId, receipt.memberId);
  return setDoc(doc(firestore, ANNOUNCEMENT_READS.path, receiptId), receipt);
};
