import {
  ANNOUNCEMENT_READS,
  type Audience,
  getReadReceiptId,
} from '../../domain/announcements/announcement';
import {postAnnouncementCall} from '../../domain/announcements/calls';
import {addMilliseconds, HOUR_MS, MINUTE_MS} from '../../domain/time/duration';
import {countAnnouncementRead} from '../../functions/src/announcements/countAnnouncementRead';
import type {DemoHome} from './demoHome';

const READER_INTERVAL_MS = 17 * MINUTE_MS;

type DemoAnnouncement = {
  ageHours: number;
  title: string;
  body: string;
  audience: Audience;
  readers: (keyof DemoHome['members'])[];
};

const DEMO_ANNOUNCEMENTS: DemoAnnouncement[] = [
  {
    ageHours: 210,
    title: 'Name labels for winter clothes',
    body: 'Please leave new coats and jumpers at reception. We will label them before their first wash.',
    audience: 'family',
    readers: ['family'],
  },
  {
    ageHours: 91,
    title: 'Longer visiting hours',
    body: 'Visitors are now welcome every day from 10:00 to 20:00. Please sign the book at reception.',
    audience: 'all',
    readers: ['admin', 'doctor', 'nurse', 'secondNurse', 'care', 'general', 'family'],
  },
  {
    ageHours: 20,
    title: 'Fire drill on Thursday',
    body: 'The alarm will sound at 15:00 for about five minutes. Please tell residents beforehand, and meet in the garden.',
    audience: 'staff',
    readers: ['admin', 'nurse', 'care'],
  },
  {
    ageHours: 1,
    title: 'Family lunch on Sunday',
    body: 'Families are invited to lunch in the garden room on Sunday at 12:30.\n\nPlease tell the care team by Friday how many of you are coming. Relatives abroad can join by video call at dessert.',
    audience: 'all',
    readers: ['admin', 'secondNurse'],
  },
];

const recordReceipt = async (
  {server, facilityId}: DemoHome,
  fields: {announcementId: string; memberId: string; readAt: Date},
): Promise<void> => {
  const {dependencies} = server;
  const id = getReadReceiptId(fields.announcementId, fields.memberId);
  const receipt = {...fields, facilityId};
  // Counting first completes the demo home without waiting for the emulated trigger.
  await countAnnouncementRead.run({...receipt, id}, dependencies);
  await dependencies.firestore.collection(ANNOUNCEMENT_READS.path).doc(id).set(receipt);
};

export const seedAnnouncements = async (home: DemoHome): Promise<void> => {
  const {server, members, now} = home;
  for (const {ageHours, readers, ...content} of DEMO_ANNOUNCEMENTS) {
    const postedAt = addMilliseconds(now, -ageHours * HOUR_MS);
    server.setNow(postedAt);
    const {announcementId} = await server.call(members.admin, postAnnouncementCall, content);

    for (const [index, reader] of readers.entries()) {
      const readAt = addMilliseconds(postedAt, (index + 1) * READER_INTERVAL_MS);
      await recordReceipt(home, {announcementId, memberId: members[reader].memberId, readAt});
    }
  }
};
