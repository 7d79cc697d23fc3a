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

export const temporaryFiles: TemporaryFiles = {
  clear: async () => {
    const directory = getCachePath(TEMPORARY_DIRECTORY_NAME);
    if (await BlobUtil.fs.exists(directory)) {
      await BlobUtil.fs.unlink(directory);
    }
  },
};
