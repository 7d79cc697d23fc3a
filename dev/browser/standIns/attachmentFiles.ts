import type {AttachmentFiles} from '../../../src/shared/ports/attachmentFiles';
import {createTemporaryUrl} from './temporaryFiles';

const getFileHandle = async (
  fileName: string,
  options?: FileSystemGetFileOptions,
): Promise<FileSystemFileHandle> =>
  (await navigator.storage.getDirectory()).getFileHandle(fileName, options);

const getFile = async (fileName: string): Promise<File> =>
  (await getFileHandle(fileName)).getFile();

/** Keeps the files in the origin's private file system. */
export const attachmentFiles: AttachmentFiles = {
  write: async (fileName, bytes) => {
    const stream = await (await getFileHandle(fileName, {create: true})).createWritable();
    await stream.write(new Uint8Array(bytes));
    await stream.close();
  },
  read: async fileName => new Uint8Array(await (await getFile(fileName)).arrayBuffer()),
  getUri: async fileName => createTemporaryUrl(await getFile(fileName)),
  remove: async fileName => (await navigator.storage.getDirectory()).removeEntry(fileName),
};
