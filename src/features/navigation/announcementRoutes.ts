export type AnnouncementRoutes = {
  Announcements: undefined;
  UnreadAnnouncements: undefined;
  Announcement: {announcementId: string};
  AnnouncementReaders: {announcementId: string};
  PostAnnouncement: undefined;
};
