import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {fakeFiles} from '../../../test/support/fakeFileSystem';
import {imagePicker} from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('../../../test/support/fakeFileSystem').fakeBlobUtil,
);

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);
// iOS reports the non-standard type image/jpg.
const ASSET = {uri: 'file:///app/tmp/a%20b.jpg', type: 'image/jpg', width: 2048, height: 1536};

beforeEach(() => {
  fakeFiles.set('/app/tmp/a b.jpg', Buffer.from(JPEG_BYTES));
  fakeFiles.set('/app/tmp/c.gif', Buffer.from('GIF89a'));
});

afterEach(() => jest.useRealTimers());

test('returns the bytes of the picked photo with their real type', async () => {
  launchImageLibrary.mockResolvedValue({assets: [ASSET]});
  expect(await imagePicker.pickImage('library', 2048)).toMatchObject({
    bytes: JPEG_BYTES,
    mime: 'image/jpeg',
  });
});

test('on iOS, returns a library photo only after the picker’s dismissal animation', async () => {
  jest.useFakeTimers();
  launchImageLibrary.mockResolvedValue({assets: [ASSET]});
  const onPick = jest.fn();
  imagePicker.pickImage('library', 2048).then(onPick);

  await jest.advanceTimersByTimeAsync(500);
  expect(onPick).not.toHaveBeenCalled();

  await jest.runAllTimersAsync();
  expect(onPick).toHaveBeenCalledTimes(1);
});

test('has a camera photo downscaled and re-encoded', async () => {
  launchCamera.mockResolvedValue({assets: [ASSET]});
  await imagePicker.pickImage('camera', 2048);
  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({maxWidth: 2048, maxHeight: 2048, quality: 0.8}),
  );
});

test('returns null when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});
  expect(await imagePicker.pickImage('library', 2048)).toBeNull();
});

test.each([
  ['a missing camera', {errorCode: 'camera_unavailable'}, 'cameraUnavailable'],
  ['a camera that the system denies', {errorCode: 'permission'}, 'cameraUnavailable'],
  ['a failure of the picker', {errorCode: 'others'}, 'mediaUnreadable'],
  ['an original that was not downscaled', {assets: [{...ASSET, height: 4000}]}, 'mediaUnreadable'],
  ['an undecodable file', {assets: [{...ASSET, width: -1, height: -1}]}, 'mediaUnreadable'],
  ['a GIF', {assets: [{...ASSET, uri: 'file:///app/tmp/c.gif'}]}, 'mediaNotPhoto'],
])('refuses %s', async (_name, response, reason) => {
  launchCamera.mockResolvedValue(response);
  await expect(imagePicker.pickImage('camera', 2048)).rejects.toMatchObject({reason});
});
