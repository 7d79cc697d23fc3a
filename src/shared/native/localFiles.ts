import {toByteArray} from 'base64-js';
import BlobUtil from 'react-native-blob-util';

const getFilePath = (uri: string): string => decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const readFileBytes = async (uri: string): Promise<Uint8Array> =>
  toByteArray(await BlobUtil.fs.readFile(getFilePath(uri), 'base64'));

export const deleteFile = (uri: string): Promise<void> => BlobUtil.fs.unlink(getFilePath(uri));
