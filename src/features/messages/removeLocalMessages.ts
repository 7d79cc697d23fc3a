import type {Services} from '../../shared/ports/services';
import {createDraftMap, removeAttachment} from './draft';
import {createUnsentMap} from './messageQueue';

/** Removes one member's drafts and unsent messages from the device, with their files. */
export const removeLocalMessages = async (
  {storage, attachmentFiles}: Pick<Services, 'storage' | 'attachmentFiles'>,
  memberId: string,
): Promise<void> => {
  for (const storedMap of [createDraftMap(storage, memberId), createUnsentMap(storage, memberId)]) {
    await storedMap.load();
    for (const {attachment} of Object.values(storedMap.values.get())) {
      await removeAttachment(attachmentFiles, attachment);
    }
    await storedMap.clear();
  }
};
