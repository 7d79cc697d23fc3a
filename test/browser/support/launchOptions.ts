import {requireChromium} from '../../../dev/backend/prerequisites';

export const getLaunchOptions = () => ({
  executablePath: requireChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
  ],
});
