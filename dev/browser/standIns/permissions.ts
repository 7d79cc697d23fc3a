import type {Permissions} from '../../../src/shared/ports/permissions';
import {TAB_SETTINGS} from '../tabSettings';

const requestMicrophone = async (): Promise<boolean> => {
  const stream = await navigator.mediaDevices.getUserMedia({audio: true}).catch(() => null);
  stream?.getTracks().forEach(track => track.stop());
  return stream !== null;
};

export const permissions: Permissions = {
  request: async name => {
    if (sessionStorage.getItem(TAB_SETTINGS.deniedPermissions)?.split(',').includes(name)) {
      return false;
    }
    return name === 'microphone' ? requestMicrophone() : true;
  },
  openSettings: async () => {
    if (window.confirm('System settings: allow the camera, microphone and photo library?')) {
      sessionStorage.removeItem(TAB_SETTINGS.deniedPermissions);
    }
  },
};
