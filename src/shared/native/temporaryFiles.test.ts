import {fakeFiles} from '../../../test/support/fakeFileSystem';
import {temporaryFiles} from './temporaryFiles';

jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('../../../test/support/fakeFileSystem').fakeBlobUtil,
);

test('clear deletes what pickers and caches left behind, and keeps the document directory', async () => {
  for (const path of [
    '/app/tmp/picked.jpg',
    '/app/Library/Caches/image_cache/1',
    '/app/Library/Caches/temporary/1/report.pdf',
    '/app/Documents/media/photo.jpg',
  ]) {
    fakeFiles.set(path, Buffer.of(1));
  }
  await temporaryFiles.clear();
  expect([...fakeFiles.keys()]).toEqual(['/app/Documents/media/photo.jpg']);
});
