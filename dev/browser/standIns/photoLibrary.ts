import {Refusal} from '../../../domain/calls/refusal';
import type {PhotoLibrary} from '../../../src/shared/ports/photoLibrary';
import {downloadFile} from './temporaryFiles';

/** The browser's downloads stand in for the device's library. */
export const photoLibrary: PhotoLibrary = {
  savePhoto: async (url, fileName) => {
    const response = await fetch(url).catch(() => null);
    if (!response?.ok) {
      throw new Refusal('unavailable', 'network');
    }
    downloadFile(await response.blob(), fileName);
  },
};
