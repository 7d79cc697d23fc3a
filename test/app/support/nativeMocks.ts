// Replaces the native side of each library, with the library's own mock where it has one.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock'));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The app does not call these while it starts.
jest.mock('@react-native-camera-roll/camera-roll', () => ({}));
jest.mock('@react-native-documents/picker', () => ({types: {}}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-nitro-sound', () => ({createSound: jest.fn()}));
jest.mock('react-native-pdf', () => ({}));
jest.mock('react-native-print', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('victory-native', () => ({}));

jest.mock('react-native-blob-util', () => ({
  fs: {dirs: {CacheDir: '/cache'}, ls: async () => [], unlink: async () => {}},
}));
jest.mock('../../../modules/push-token/src/NativePushToken', () => ({
  onTokenChange: () => ({remove: jest.fn()}),
}));
