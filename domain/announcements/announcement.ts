import {hasRight, type Role} from '../access/rights';
import {defineCollection, type FacilityDocument} from '../store/collection';

export const AUDIENCES = ['all', 'staff', 'family'] as const;

export type Audience = (typeof AUDIENCES)[number];

export type Announcement = FacilityDocument & {
  title: string;
  body: string;
  audience: Audience;
  authorId: string;
  authorName: string;
  createdAt: Date;
};

/** A read receipt. Its member writes it once, on first opening the announcement. */
export type AnnouncementRead = FacilityDocument & {
  announcementId: string;
  memberId: string;
  readAt: Date;
};

export const ANNOUNCEMENTS = defineCollection<Announcement>('announcements', {
  fields: ['title', 'audience'],
  getLabel: announcement => announcement.title,
});

export const ANNOUNCEMENT_READS = defineCollection<AnnouncementRead>('announcementReads');

export const getReadReceiptId = (announcementId: string, memberId: string): string =>
  `${announcementId}_${memberId}`;

export const isInAudience = (role: Role, audience: Audience): boolean =>
  audience === 'all' || audience === (role === 'family' ? 'family' : 'staff');

/** Whoever may post also reads the posts that are addressed to others. */
export const listReadableAudiences = (role: Role): Audience[] =>
  AUDIENCES.filter(audience => isInAudience(role, audience) || hasRight(role, 'postAnnouncements'));
