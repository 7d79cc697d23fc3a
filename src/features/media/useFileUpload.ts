import {useState} from 'react';

import {Refusal} from '../../../domain/calls/refusal';
import type {MediaScope} from '../../../domain/media/mediaKey';
import type {PickedDocument, PickedImage} from '../../shared/ports/pickers';
import {useServices} from '../../shared/ports/services';
import {discardMedia, type MediaUpload, prepareUpload, uploadMedia} from './uploadMedia';

export type PickedFile = PickedImage | PickedDocument;

export type FileUpload = {
  file: PickedFile | null;
  /** The share of the file that has been sent, or null while nothing is being sent. */
  progress: number | null;
  /** Returns the file's new id. Throws a Refusal for a wrong type or size. */
  selectFile: (file: PickedFile) => string;
  /** Stores the file, then calls `saveDocument`, so that no document names a missing file. */
  sendFile: (saveDocument: (upload: MediaUpload) => Promise<unknown>) => Promise<void>;
};

/** Holds a form's picked file. It keeps one key across retries, so the file is stored once. */
export const useFileUpload = (scope: MediaScope): FileUpload => {
  const {mediaStore} = useServices();
  const [file, setFile] = useState<(PickedFile & MediaUpload) | null>(null);
  const [progress, setProgress] = useState<number | null>(null);

  const selectFile: FileUpload['selectFile'] = picked => {
    const upload = prepareUpload(scope, picked);
    setFile({...picked, ...upload});
    return upload.fileId;
  };

  const sendFile: FileUpload['sendFile'] = async saveDocument => {
    if (!file) {
      throw new Refusal('invalid-argument', 'mediaRequired');
    }
    setProgress(0);
    try {
      // A store may report progress after it has settled.
      await uploadMedia(mediaStore, file, fraction =>
        setProgress(current => (current === null ? null : fraction)),
      );
      await saveDocument(file);
    } catch (error) {
      // After a network failure the document may exist after all, so the file must stay.
      if (error instanceof Refusal && error.code === 'permission-denied') {
        await discardMedia(mediaStore, file.key);
      }
      throw error;
    } finally {
      setProgress(null);
    }
  };

  return {file, progress, selectFile, sendFile};
};
