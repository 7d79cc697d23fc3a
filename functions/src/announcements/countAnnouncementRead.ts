import {
  ANNOUNCEMENT_READS,
  type AnnouncementRead,
} from '../../../domain/announcements/announcement';
import {applyReadReceipt, READERSHIPS} from '../../../domain/announcements/readership';
import {runOperation} from '../store/operation';
import type {Trigger} from '../triggers/trigger';

const TRIGGER_NAME = 'countAnnouncementRead';

export const countAnnouncementRead: Trigger<AnnouncementRead> = {
  name: TRIGGER_NAME,
  collection: ANNOUNCEMENT_READS,
  isRetried: true,
  run: (receipt, dependencies) =>
    runOperation(dependencies, {action: TRIGGER_NAME, actor: null}, async ({changes}) => {
      const readership = await changes.get(READERSHIPS, receipt.announcementId);
      if (readership) {
        changes.save(READERSHIPS, applyReadReceipt(readership, receipt));
      }
    }),
};
