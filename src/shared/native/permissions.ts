import {Platform} from 'react-native';
import {openSettings, PERMISSIONS, request, RESULTS} from 'react-native-permissions';

import type {PermissionName, Permissions} from '../ports/permissions';

/** From Android 10, an app adds to the photo library without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

const IOS_PERMISSIONS = {
  camera: PERMISSIONS.IOS.CAMERA,
  microphone: PERMISSIONS.IOS.MICROPHONE,
  photoLibrary: PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY,
};

const ANDROID_PERMISSIONS = {
  camera: PERMISSIONS.ANDROID.CAMERA,
  microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
  photoLibrary: PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE,
};

const isAlwaysGranted = (name: PermissionName): boolean =>
  name === 'photoLibrary' &&
  Platform.OS === 'android' &&
  Platform.Version >= SCOPED_STORAGE_API_LEVEL;

export const permissions: Permissions = {
  request: async name => {
    if (isAlwaysGranted(name)) {
      return true;
    }
    const platformPermissions = Platform.OS === 'ios' ? IOS_PERMISSIONS : ANDROID_PERMISSIONS;
    const status = await request(platformPermissions[name]);
    return status === RESULTS.GRANTED || status === RESULTS.LIMITED;
  },
  openSettings: () => openSettings('application'),
};
