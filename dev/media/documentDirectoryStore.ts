import {fromByteArray} from 'base64-js';
import BlobUtil from 'react-native-blob-util';

import {Refusal} from '../../domain/calls/refusal';
import {requireAllowedSize} from '../../domain/media/mediaFile';
import {parseMediaKey} from '../../domain/media/mediaKey';
import type {MediaStore} from '../../src/shared/ports/mediaStore';

const getPath = (key: string): string => {
  if (!parseMediaKey(key)) {
    throw new Error(`Malformed media key: ${key}`);
  }
  return `${BlobUtil.fs.dirs.DocumentDir}/media/${key}`;
};

/** Keeps files in the app's document directory. They never leave the device. */
export const documentDirectoryStore: MediaStore = {
  put: async (key, bytes) => {
    requireAllowedSize(bytes.length);
    const path = getPath(key);
    if (!(await BlobUtil.fs.exists(path))) {
      await BlobUtil.fs.writeFile(path, fromByteArray(bytes), 'base64');
    }
  },
  getUrl: async key => {
    const path = getPath(key);
    if (!(await BlobUtil.fs.exists(path))) {
      throw new Refusal('failed-precondition', 'notFound');
    }
    return `file://${encodeURI(path)}`;
  },
  remove: async key => {
    const path = getPath(key);
    if (await BlobUtil.fs.exists(path)) {
      await BlobUtil.fs.unlink(path);
    }
  },
};
