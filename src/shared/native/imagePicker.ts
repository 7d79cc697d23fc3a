import {delay} from 'es-toolkit';
import {Platform} from 'react-native';
import {type CameraOptions, launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {Refusal} from '../../../domain/calls/refusal';
import {detectMime} from '../../../domain/media/mediaFile';
import type {ImagePicker} from '../ports/pickers';
import {readFileBytes} from './localFiles';

const OPTIONS: CameraOptions = {
  mediaType: 'photo',
  // Below 1, the library always re-encodes the image, which drops its location data.
  quality: 0.8,
  assetRepresentationMode: 'compatible',
  presentationStyle: 'fullScreen',
};

/**
 * On iOS, launchImageLibrary resolves before the picker's dismissal animation has ended. UIKit
 * ignores the dismissal of the modal beneath it until then, which leaves the app unresponsive.
 */
const IOS_PICKER_DISMISSAL_MS = 700;

export const imagePicker: ImagePicker = {
  pickImage: async (source, maxEdgePixels) => {
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const {didCancel, errorCode, assets} = await launchPicker({
      ...OPTIONS,
      maxWidth: maxEdgePixels,
      maxHeight: maxEdgePixels,
    });
    if (source === 'library' && Platform.OS === 'ios') {
      await delay(IOS_PICKER_DISMISSAL_MS);
    }
    if (didCancel) {
      return null;
    }
    if (errorCode === 'camera_unavailable' || errorCode === 'permission') {
      throw new Refusal('failed-precondition', 'cameraUnavailable');
    }

    const {uri, width = 0, height = 0} = assets?.[0] ?? {};
    // If re-encoding fails, Android returns the original file with its location data.
    if (!uri || width <= 0 || Math.max(width, height) > maxEdgePixels) {
      throw new Refusal('invalid-argument', 'mediaUnreadable');
    }
    const bytes = await readFileBytes(uri);
    const mime = detectMime(bytes);
    if (!mime) {
      throw new Refusal('invalid-argument', 'mediaNotPhoto');
    }
    return {bytes, mime, uri, width, height};
  },
};
