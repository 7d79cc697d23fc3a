import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {v4 as createUuid} from 'uuid';

import type {ExportedFile} from '../ports/fileExport';
import type {TemporaryFiles} from '../ports/temporaryFiles';

/** A subdirectory of the app's private cache directory. */
export const TEMPORARY_DIRECTORY_NAME = 'temporary';

export const getCachePath = (relativePath: string): string =>
  `${BlobUtil.fs.dirs.CacheDir}/${relativePath}`;

/** Returns the path. Each file gets its own directory, so that two can have the same name. */
export const writeTemporaryFile = async ({fileName, base64}: ExportedFile): Promise<string> => {
  const path = getCachePath(`${TEMPORARY_DIRECTORY_NAME}/${createUuid()}/${fileName}`);
  await BlobUtil.fs.writeFile(path, base64, 'base64');
  return path;
};

/** Pickers, the recorder and the image cache write outside TEMPORARY_DIRECTORY_NAME. */
const listTemporaryDirectories = (): string[] => {
  const {CacheDir, DocumentDir} = BlobUtil.fs.dirs;
  // The library has no constant for tmp, which on iOS is a sibling of Documents.
  return Platform.OS === 'ios' ? [CacheDir, DocumentDir.replace(/[^/]+$/, 'tmp')] : [CacheDir];
};

const emptyDirectory = async (directory: string): Promise<void> => {
  const names = await BlobUtil.fs.ls(directory);
  // The system protects some entries, which must not keep the others from being deleted.
  await Promise.allSettled(names.map(name => BlobUtil.fs.unlink(`${directory}/${name}`)));
};

export const temporaryFiles: TemporaryFiles = {
  clear: async () => {
    await Promise.all(listTemporaryDirectories().map(emptyDirectory));
  },
};
