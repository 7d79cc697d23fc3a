import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {noop} from 'es-toolkit';
import BlobUtil from 'react-native-blob-util';

import {Refusal} from '../../../domain/calls/refusal';
import {MINUTE_MS} from '../../../domain/time/duration';
import type {PhotoLibrary} from '../ports/photoLibrary';

const DOWNLOAD_TIMEOUT_MS = MINUTE_MS;

/**
 * After saving on iOS, the library reads the new photo back, and rejects if it may only add.
 * That rejection carries no system error, so it has React Native's own error domain.
 */
const isReadBackFailure = (error: unknown): boolean => {
  const {code, domain} = error as {code?: string; domain?: string};
  return code === 'E_UNABLE_TO_SAVE' && domain === 'RCTErrorDomain';
};

const saveLocalFile = async (uri: string): Promise<void> => {
  try {
    await CameraRoll.saveAsset(uri, {type: 'photo'});
  } catch (error) {
    if (!isReadBackFailure(error)) {
      throw new Refusal('failed-precondition', 'photoNotSaved');
    }
  }
};

const downloadFile = async (url: string, path: string): Promise<void> => {
  const response = await BlobUtil.config({path, timeout: DOWNLOAD_TIMEOUT_MS})
    .fetch('GET', url)
    .catch(() => null);
  if (response?.info().status !== 200) {
    throw new Refusal('unavailable', 'network');
  }
};

export const photoLibrary: PhotoLibrary = {
  savePhoto: async (url, fileName) => {
    if (url.startsWith('file:')) {
      return saveLocalFile(url);
    }
    const path = `${BlobUtil.fs.dirs.CacheDir}/${fileName}`;
    try {
      await downloadFile(url, path);
      await saveLocalFile(`file://${path}`);
    } finally {
      await BlobUtil.fs.unlink(path).catch(noop);
    }
  },
};
