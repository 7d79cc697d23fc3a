import {countAnnouncementRead} from '../announcements/countAnnouncementRead';
import {notifyAlert} from '../notifications/notifyAlert';
import {notifyAnnouncement} from '../notifications/notifyAnnouncement';
import {notifyMessage} from '../notifications/notifyMessage';
import {notifyPhoto} from '../notifications/notifyPhoto';
import type {Trigger} from './trigger';

export const TRIGGERS: Trigger[] = [
  countAnnouncementRead,
  notifyAlert,
  notifyAnnouncement,
  notifyMessage,
  notifyPhoto,
];
