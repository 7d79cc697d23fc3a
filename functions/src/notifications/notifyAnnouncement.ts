import {type Announcement, ANNOUNCEMENTS} from '../../../domain/announcements/announcement';
import {READERSHIPS} from '../../../domain/announcements/readership';
import {ChangeSet} from '../store/changeSet';
import type {Trigger} from '../triggers/trigger';
import {sendPush} from './sendPush';

export const notifyAnnouncement: Trigger<Announcement> = {
  name: 'notifyAnnouncement',
  collection: ANNOUNCEMENTS,
  run: async ({id, facilityId, authorId}, dependencies) => {
    const readership = await new ChangeSet(dependencies.firestore).get(READERSHIPS, id);
    const recipientIds = Object.keys(readership?.readAtByMemberId ?? {});
    await sendPush(dependencies, {
      facilityId,
      memberIds: recipientIds.filter(memberId => memberId !== authorId),
      category: 'announcements',
      path: `announcements/${id}`,
    });
  },
};
