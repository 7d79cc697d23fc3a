import type {AnnouncementRoutes} from '../../features/navigation/announcementRoutes';
import {AnnouncementReadersScreen} from '../../screens/announcements/AnnouncementReadersScreen';
import {AnnouncementScreen} from '../../screens/announcements/AnnouncementScreen';
import {AnnouncementsScreen} from '../../screens/announcements/AnnouncementsScreen';
import {PostAnnouncementScreen} from '../../screens/announcements/PostAnnouncementScreen';
import {UnreadAnnouncementsScreen} from '../../screens/announcements/UnreadAnnouncementsScreen';
import type {ScreenTable} from './screenTable';

export const ANNOUNCEMENT_SCREENS: ScreenTable<AnnouncementRoutes> = {
  Announcements: {component: AnnouncementsScreen, path: 'announcements', right: 'useApp'},
  UnreadAnnouncements: {
    component: UnreadAnnouncementsScreen,
    path: 'unread-announcements',
    right: 'postAnnouncements',
  },
  Announcement: {
    component: AnnouncementScreen,
    path: 'announcements/:announcementId',
    right: 'useApp',
  },
  AnnouncementReaders: {
    component: AnnouncementReadersScreen,
    path: 'announcements/:announcementId/readers',
    right: 'postAnnouncements',
  },
  PostAnnouncement: {
    component: PostAnnouncementScreen,
    path: 'post-announcement',
    right: 'postAnnouncements',
  },
};
