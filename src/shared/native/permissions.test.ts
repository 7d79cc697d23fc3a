import {Platform} from 'react-native';
import {openSettings, request} from 'react-native-permissions';

import {permissions} from './permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const setPlatform = (os, version) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
};

beforeEach(() => jest.clearAllMocks());

test.each([
  ['ios', 'camera', 'ios.permission.CAMERA'],
  ['ios', 'microphone', 'ios.permission.MICROPHONE'],
  ['ios', 'photoLibrary', 'ios.permission.PHOTO_LIBRARY_ADD_ONLY'],
  ['android', 'camera', 'android.permission.CAMERA'],
  ['android', 'microphone', 'android.permission.RECORD_AUDIO'],
  ['android', 'photoLibrary', 'android.permission.WRITE_EXTERNAL_STORAGE'],
])('on %s, %s requests %s', async (os, name, expected) => {
  setPlatform(os, 28);
  await permissions.request(name);
  expect(request).toHaveBeenCalledWith(expected);
});

test('Android 10 adds to the photo library without a request', async () => {
  setPlatform('android', 29);
  expect(await permissions.request('photoLibrary')).toBe(true);
  expect(request).not.toHaveBeenCalled();
});

test.each([
  ['granted', true],
  ['limited', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
])('status %s resolves to %s', async (status, expected) => {
  request.mockResolvedValue(status);
  expect(await permissions.request('camera')).toBe(expected);
});

test('openSettings opens the page of the app', async () => {
  await permissions.openSettings();
  expect(openSettings).toHaveBeenCalledWith('application');
});
