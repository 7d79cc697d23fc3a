import {noop} from 'es-toolkit';
import {useSyncExternalStore} from 'react';

import type {MediaFile} from '../../../domain/media/mediaFile';
import {useServices} from '../../shared/ports/services';
import {useMember} from '../session/useSession';
import {
  type Attachment,
  type Draft,
  EMPTY_DRAFT,
  isDraftBlank,
  removeAttachment,
  storeAttachment,
} from './draft';
import {useMessaging} from './MessagingProvider';

export const useDraft = (conversationId: string): Draft => {
  const {drafts} = useMessaging();
  return useSyncExternalStore(
    drafts.values.subscribe,
    () => drafts.get(conversationId) ?? EMPTY_DRAFT,
  );
};

type DraftActions = {
  setText: (text: string) => void;
  attachFile: (kind: Attachment['kind'], file: MediaFile & {durationMs?: number}) => Promise<void>;
  discardAttachment: () => void;
  /** Moves the draft to the queue. A blank draft is ignored, so a double tap sends once. */
  sendDraft: () => Promise<void>;
};

export const useDraftActions = (conversationId: string): DraftActions => {
  const {attachmentFiles} = useServices();
  const {facilityId} = useMember();
  const {drafts, queue, player} = useMessaging();

  const getDraft = (): Draft => drafts.get(conversationId) ?? EMPTY_DRAFT;

  const updateDraft = (patch: Partial<Draft>): void => {
    const draft = {...getDraft(), ...patch};
    const isEmpty = draft.text === '' && draft.attachment === null;
    const storing = isEmpty ? drafts.remove(conversationId) : drafts.set(conversationId, draft);
    // A draft that could not be stored stays in memory, and the next keystroke tries again.
    storing.catch(noop);
  };

  const replaceAttachment = (attachment: Attachment | null): void => {
    const previous = getDraft().attachment;
    player.stopClip();
    updateDraft({attachment});
    removeAttachment(attachmentFiles, previous);
  };

  return {
    setText: text => updateDraft({text}),
    attachFile: async (kind, file) =>
      replaceAttachment(
        await storeAttachment(attachmentFiles, {facilityId, conversationId, kind}, file),
      ),
    discardAttachment: () => replaceAttachment(null),
    sendDraft: async () => {
      const draft = getDraft();
      if (isDraftBlank(draft)) {
        return;
      }
      const enqueuing = queue.enqueue(conversationId, draft);
      updateDraft(EMPTY_DRAFT);
      await enqueuing;
    },
  };
};
