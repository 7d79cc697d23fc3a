import BlobUtil from 'react-native-blob-util';

import {fakeFiles} from '../../../test/support/fakeFileSystem';
import {attachmentFiles} from './attachmentFiles';
import {temporaryFiles} from './temporaryFiles';

jest.mock('react-native-blob-util', () => ({
  ...jest.requireActual('../../../test/support/fakeFileSystem').fakeBlobUtil,
  ios: {excludeFromBackupKey: jest.fn()},
}));

const BYTES = Uint8Array.of(0, 128, 255);

beforeEach(() => attachmentFiles.write('clip.m4a', BYTES));

test('a file outlasts the clearing of temporary files at sign-out', async () => {
  await temporaryFiles.clear();
  expect(await attachmentFiles.read('clip.m4a')).toEqual(BYTES);
});

test('a file is excluded from iCloud backups', () => {
  expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith(
    '/app/Documents/attachments/clip.m4a',
  );
});

test('remove deletes the file', async () => {
  await attachmentFiles.remove('clip.m4a');
  expect(fakeFiles.size).toBe(0);
});
