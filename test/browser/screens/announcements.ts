import {AUDIENCES} from '../../../domain/announcements/announcement';
import {queryAnnouncements} from '../../../domain/announcements/queries';

const getLatestPath = async ({server, facilityId}) => {
  const [latest] = await server.list(queryAnnouncements({facilityId, audiences: AUDIENCES}));
  return `/announcements/${latest.id}`;
};

export const ANNOUNCEMENT_SCREENS = [
  {name: 'announcements', roles: ['admin'], path: '/announcements'},
  {name: 'announcements', roles: ['family', 'general'], path: '/announcements'},
  {name: 'unreadAnnouncements', roles: ['admin'], path: '/unread-announcements'},
  {name: 'announcement', roles: ['admin', 'care'], path: getLatestPath},
  {
    name: 'announcementReaders',
    roles: ['admin'],
    path: async home => `${await getLatestPath(home)}/readers`,
  },
  {name: 'postAnnouncement', roles: ['admin'], path: '/post-announcement'},
];
