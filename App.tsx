import {App} from './src/app/App';
import {listMissingSettings, RELEASE_SETTINGS} from './src/app/releaseSettings';
import {createBackend} from './src/features/api/createBackend';
import {MissingSettingsScreen} from './src/screens/startup/MissingSettingsScreen';
import {authPersistence} from './src/shared/native/authPersistence';
import {createPhoneServices} from './src/shared/native/createPhoneServices';

const missingSettings = listMissingSettings();

const services =
  missingSettings.length === 0
    ? createPhoneServices(createBackend(RELEASE_SETTINGS, authPersistence))
    : null;

export const ReleaseApp = () =>
  services ? <App services={services} /> : <MissingSettingsScreen settingNames={missingSettings} />;
