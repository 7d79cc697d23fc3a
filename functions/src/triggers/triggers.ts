import {countAnnouncementRead} from '../announcements/countAnnouncementRead';
import {messageSummaryTrigger} from '../messages/summarizeMessage';
import {notifyAlert} from '../notifications/notifyAlert';
import {notifyAnnouncement} from '../notifications/notifyAnnouncement';
import {notifyMessage} from '../notifications/notifyMessage';
import {notifyPhoto} from '../notifications/notifyPhoto';
import type {Trigger} from './trigger';

export const TRIGGERS: Trigger[] = [
  countAnnouncementRead,
  messageSummaryTrigger,
  notifyAlert,
  notifyAnnouncement,
  notifyMessage,
  notifyPhoto,
];
