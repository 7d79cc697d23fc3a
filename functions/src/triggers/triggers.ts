import {countAnnouncementRead} from '../announcements/countAnnouncementRead';
import type {Trigger} from './trigger';

export const TRIGGERS: Trigger[] = [countAnnouncementRead];
