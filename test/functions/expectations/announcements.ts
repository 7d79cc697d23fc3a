import {postAnnouncementCall, removeAnnouncementCall} from '../../../domain/announcements/calls';

const ANNOUNCEMENT = {title: 'Family lunch', body: 'Sunday at 12:30.', audience: 'all'};

export const ANNOUNCEMENT_EXPECTATIONS = [
  {
    call: postAnnouncementCall,
    allowedRoles: ['admin'],
    namesNoDocument: true,
    buildInput: () => ANNOUNCEMENT,
  },
  {
    call: removeAnnouncementCall,
    allowedRoles: ['admin'],
    buildInput: home => home.server.call(home.admin, postAnnouncementCall, ANNOUNCEMENT),
  },
];
