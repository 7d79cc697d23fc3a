import {noop} from 'es-toolkit';

import {Refusal} from '../../../domain/calls/refusal';
import {type MediaFile, requireAllowedFile} from '../../../domain/media/mediaFile';
import {buildMediaKey, type MediaScope} from '../../../domain/media/mediaKey';
import type {MediaStore, ProgressListener} from '../../shared/ports/mediaStore';

// On phones, react-native-get-random-values supplies this global.
declare const crypto: {getRandomValues: (bytes: Uint8Array) => Uint8Array};

const FILE_ID_BYTES = 16;

/** A checked file with its key. Uploading it again after a failure stores it once. */
export type MediaUpload = MediaFile & {key: string; fileId: string};

const createFileId = (): string => {
  const randomBytes = crypto.getRandomValues(new Uint8Array(FILE_ID_BYTES));
  return Array.from(randomBytes, byte => byte.toString(16).padStart(2, '0')).join('');
};

/** Gives `file` a new key in `scope`. Throws a Refusal for a wrong type or size. */
export const prepareUpload = (scope: MediaScope, {bytes, mime}: MediaFile): MediaUpload => {
  requireAllowedFile(scope.kind, {bytes, mime});
  const fileId = createFileId();
  return {bytes, mime, fileId, key: buildMediaKey({...scope, fileId, mime})};
};

/** Runs `action` on the operator's store, and throws each of its failures as a Refusal. */
export const callMediaStore = async <Result>(
  store: MediaStore | null,
  action: (store: MediaStore) => Promise<Result>,
): Promise<Result> => {
  if (!store) {
    throw new Refusal('failed-precondition', 'mediaStoreMissing');
  }
  try {
    return await action(store);
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('unavailable', 'network');
  }
};

/** Stores a file. Write the document that names `key` only after this has resolved. */
export const uploadMedia = (
  mediaStore: MediaStore | null,
  {key, bytes, mime}: MediaFile & {key: string},
  onProgress?: ProgressListener,
): Promise<void> => callMediaStore(mediaStore, store => store.put(key, bytes, mime, onProgress));

/** Removes a file that no document names. A failure only leaves an unused file, so it is ignored. */
export const discardMedia = (mediaStore: MediaStore | null, key: string): Promise<void> =>
  callMediaStore(mediaStore, store => store.remove(key)).catch(noop);
