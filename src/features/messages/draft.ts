import {noop} from 'es-toolkit';
import {z} from 'zod';

import {replaceLoneSurrogates} from '../../../domain/calls/fields';
import {Refusal} from '../../../domain/calls/refusal';
import {EXTENSIONS_BY_MIME, type MediaFile, type MediaMime} from '../../../domain/media/mediaFile';
import {type ConversationMediaScope, getMediaFileName} from '../../../domain/media/mediaKey';
import type {MessageContent} from '../../../domain/messages/message';
import type {AttachmentFiles} from '../../shared/ports/attachmentFiles';
import type {DeviceStorage} from '../../shared/ports/deviceStorage';
import {prepareUpload} from '../media/uploadMedia';
import {StoredMap} from './storedMap';

const attachmentSchema = z.object({
  kind: z.enum(['photo', 'voice']),
  key: z.string(),
  mime: z.enum(Object.keys(EXTENSIONS_BY_MIME) as MediaMime[]),
  durationMs: z.number().nullable(),
});

export const draftSchema = z.object({text: z.string(), attachment: attachmentSchema.nullable()});

/** A photo or clip in AttachmentFiles, with the key that it will be uploaded under. */
export type Attachment = z.output<typeof attachmentSchema>;

export type Draft = z.output<typeof draftSchema>;

export const EMPTY_DRAFT: Draft = {text: '', attachment: null};

/** One member's drafts, by conversation id. */
export const createDraftMap = (storage: DeviceStorage, memberId: string): StoredMap<Draft> =>
  new StoredMap(storage, `drafts/v1/${memberId}/`, draftSchema);

export const isDraftBlank = ({text, attachment}: Draft): boolean =>
  text.trim() === '' && attachment === null;

export const getDraftContent = ({text, attachment}: Draft): MessageContent => ({
  kind: attachment?.kind ?? 'text',
  text: replaceLoneSurrogates(text.trim()) || null,
  photoKey: attachment?.kind === 'photo' ? attachment.key : null,
  voiceKey: attachment?.kind === 'voice' ? attachment.key : null,
  durationMs: attachment?.durationMs ?? null,
});

export const storeAttachment = async (
  files: AttachmentFiles,
  scope: ConversationMediaScope,
  file: MediaFile & {durationMs?: number},
): Promise<Attachment> => {
  const {key, bytes, mime} = prepareUpload(scope, file);
  await files.write(getMediaFileName(key), bytes).catch(() => {
    throw new Refusal('unavailable', 'attachmentNotStored');
  });
  return {kind: scope.kind, key, mime, durationMs: file.durationMs ?? null};
};

/** Never rejects: a file that is left behind only takes up space. */
export const removeAttachment = async (
  files: AttachmentFiles,
  attachment: Attachment | null,
): Promise<void> => {
  if (attachment) {
    await files.remove(getMediaFileName(attachment.key)).catch(noop);
  }
};
