import './support/nativeMocks';

import {name as appName} from '../../app.json';

// With an empty cache, Jest first has to transform the whole app.
jest.setTimeout(300_000);

const RELEASE_SETTINGS = {
  firebase: {apiKey: 'key', appId: 'app', projectId: 'cedar-house'},
  region: 'europe-west1',
  linkDomain: 'cedar-house.firebaseapp.com',
};

// index.js runs once per module registry, so each test loads it and its libraries anew.
const loadModule = name => jest.requireActual(name);

/** Loads index.js, and renders the component that it registers, as a phone would. */
const startReleaseEntry = missingSettings => {
  // Babel inlines .env into this module, so a developer's own file would change the result.
  jest.doMock('../../src/app/releaseSettings', () => ({
    RELEASE_SETTINGS,
    listMissingSettings: () => missingSettings,
  }));
  const registerComponent = jest.spyOn(loadModule('react-native').AppRegistry, 'registerComponent');
  loadModule('../../index');

  const [, getComponent] = registerComponent.mock.calls.find(([name]) => name === appName);
  const element = loadModule('react').createElement(getComponent());
  return loadModule('@testing-library/react-native/pure').renderAsync(element);
};

beforeEach(() => {
  jest.resetModules();
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected network request'));
});

afterEach(async () => {
  await loadModule('@testing-library/react-native/pure').cleanupAsync();
  const {deleteApp, getApps} = loadModule('firebase/app');
  await Promise.all(getApps().map(deleteApp));
});

test('a release without settings names them, and starts no Firebase app', async () => {
  const screen = await startReleaseEntry(['FIREBASE_API_KEY', 'FIREBASE_REGION']);

  expect(screen.queryByText(/FIREBASE_API_KEY\s+FIREBASE_REGION/)).not.toBeNull();
  expect(loadModule('firebase/app').getApps()).toEqual([]);
});

test('a release starts at the sign-in screen of its own Firebase project', async () => {
  const screen = await startReleaseEntry([]);

  await screen.findByRole('button', {name: 'Sign in'}, {timeout: 60_000});

  const auth = loadModule('firebase/auth').getAuth();
  expect(auth.app.options.projectId).toBe('cedar-house');
  expect(auth.emulatorConfig).toBeNull();
});
