import {getPorts, LOOPBACK_HOST, type Ports} from '../settings';

export const PORTS = getPorts(process.env.LAYLAK_PORT_OFFSET);

export const getOrigin = (service: keyof Ports): string =>
  `http://${LOOPBACK_HOST}:${PORTS[service]}`;

/** Points this process's Admin SDK at the emulators. */
export const applyEmulatorEnvironment = (): void => {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.auth}`;
  // Without this, Google's libraries probe for a cloud metadata server.
  process.env.METADATA_SERVER_DETECTION = 'none';
};
