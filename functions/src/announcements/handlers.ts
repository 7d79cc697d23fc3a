import {
  type Announcement,
  ANNOUNCEMENTS,
  isInAudience,
} from '../../../domain/announcements/announcement';
import {postAnnouncementCall, removeAnnouncementCall} from '../../../domain/announcements/calls';
import {buildReadership, READERSHIPS} from '../../../domain/announcements/readership';
import {queryMembers} from '../../../domain/members/queries';
import {handleMemberCall} from '../calls/handler';
import {requireDocument} from '../store/operation';

const postAnnouncement = handleMemberCall(
  postAnnouncementCall,
  async (input, {changes, facility, member: author, now}) => {
    const announcement: Announcement = {
      ...input,
      id: changes.createId(ANNOUNCEMENTS),
      facilityId: facility.id,
      authorId: author.id,
      authorName: author.displayName,
      createdAt: now,
    };
    const members = await changes.list(queryMembers(announcement));
    const recipientIds = members
      .filter(member => member.status === 'active' && isInAudience(member.role, input.audience))
      .map(member => member.id);

    changes.save(ANNOUNCEMENTS, announcement);
    changes.save(READERSHIPS, buildReadership(announcement, recipientIds));
    return {announcementId: announcement.id};
  },
);

const removeAnnouncement = handleMemberCall(
  removeAnnouncementCall,
  async ({announcementId}, context) => {
    await requireDocument(context, ANNOUNCEMENTS, announcementId);
    context.changes.remove(ANNOUNCEMENTS, announcementId);
    context.changes.remove(READERSHIPS, announcementId);
    return {};
  },
);

export const ANNOUNCEMENT_HANDLERS = [postAnnouncement, removeAnnouncement];
