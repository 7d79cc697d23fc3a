import {CameraRoll} from '@react-native-camera-roll/camera-roll';

import {fakeBlobUtil, fakeFiles} from '../../../test/support/fakeFileSystem';
import {photoLibrary} from './photoLibrary';

jest.mock('@react-native-camera-roll/camera-roll', () => ({CameraRoll: {saveAsset: jest.fn()}}));
jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('../../../test/support/fakeFileSystem').fakeBlobUtil,
);

const PHOTO_BYTES = Buffer.from('photo');

let savedPhotos;

const setDownloadStatus = status =>
  fakeBlobUtil.config.mockImplementation(({path}) => ({
    fetch: async () => {
      fakeFiles.set(path, PHOTO_BYTES);
      return {info: () => ({status})};
    },
  }));

const saveRemotePhoto = () => photoLibrary.savePhoto('https://media.example/link', 'photo.jpg');

beforeEach(() => {
  savedPhotos = [];
  fakeFiles.clear();
  setDownloadStatus(200);
  CameraRoll.saveAsset.mockImplementation(async uri =>
    savedPhotos.push(fakeFiles.get(uri.replace('file://', ''))),
  );
});

test('saves the downloaded bytes', async () => {
  await saveRemotePhoto();
  expect(savedPhotos).toEqual([PHOTO_BYTES]);
});

test('deletes the download afterwards', async () => {
  await saveRemotePhoto();
  expect(fakeFiles.size).toBe(0);
});

test('saves a local file and leaves it in place', async () => {
  fakeFiles.set('/app/Documents/local.jpg', Buffer.from('local'));
  await photoLibrary.savePhoto('file:///app/Documents/local.jpg', 'photo.jpg');
  expect(savedPhotos).toEqual([...fakeFiles.values()]);
  expect(savedPhotos).toHaveLength(1);
});

test('does not save the body of an error response', async () => {
  setDownloadStatus(403);
  await expect(saveRemotePhoto()).rejects.toThrow('network');
  expect(savedPhotos).toEqual([]);
});

test.each([
  ['denies access', {code: 'E_PHOTO_LIBRARY_AUTH_DENIED', domain: 'RCTErrorDomain'}],
  ['cannot write', {code: 'E_UNABLE_TO_SAVE', domain: 'PHPhotosErrorDomain'}],
])('fails when the system %s', async (_name, error) => {
  CameraRoll.saveAsset.mockRejectedValue(error);
  await expect(saveRemotePhoto()).rejects.toThrow('photoNotSaved');
});

test('succeeds when iOS saved the photo but may not read it back', async () => {
  CameraRoll.saveAsset.mockRejectedValue({code: 'E_UNABLE_TO_SAVE', domain: 'RCTErrorDomain'});
  await expect(saveRemotePhoto()).resolves.toBeUndefined();
});
