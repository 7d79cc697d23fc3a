import {App} from './src/app/App';
import {listMissingSettings, RELEASE_SETTINGS} from './src/app/releaseSettings';
import {createBackend} from './src/features/api/createBackend';
import {MissingSettingsScreen} from './src/screens/startup/MissingSettingsScreen';
import {authPersistence} from './src/shared/native/authPersistence';
import {createPhoneServices} from './src/shared/native/createPhoneServices';
import type {Services} from './src/shared/ports/services';

const createReleaseServices = (): Services => {
  const backend = createBackend(RELEASE_SETTINGS, authPersistence);
  return {
    ...createPhoneServices(backend),
    // The operator's MediaStore goes here (docs/media.md). Null turns off photos, files and voice.
    mediaStore: null,
  };
};

const missingSettings = listMissingSettings();

const services = missingSettings.length === 0 ? createReleaseServices() : null;

export const ReleaseApp = () =>
  services ? <App services={services} /> : <MissingSettingsScreen settingNames={missingSettings} />;
