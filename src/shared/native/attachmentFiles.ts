import {fromByteArray} from 'base64-js';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type {AttachmentFiles} from '../ports/attachmentFiles';
import {deleteFile, readFileBytes} from './localFiles';

const getPath = (fileName: string): string =>
  `${BlobUtil.fs.dirs.DocumentDir}/attachments/${fileName}`;

const getFileUri = (fileName: string): string => `file://${encodeURI(getPath(fileName))}`;

export const attachmentFiles: AttachmentFiles = {
  write: async (fileName, bytes) => {
    await BlobUtil.fs.writeFile(getPath(fileName), fromByteArray(bytes), 'base64');
    if (Platform.OS === 'ios') {
      await BlobUtil.ios.excludeFromBackupKey(getPath(fileName));
    }
  },
  read: fileName => readFileBytes(getFileUri(fileName)),
  getUri: async fileName => getFileUri(fileName),
  remove: fileName => deleteFile(getFileUri(fileName)),
};
