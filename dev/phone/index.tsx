// The entry of debug builds. MainApplication.kt and AppDelegate.swift name it.
import '../../src/shared/native/polyfills';

import {AppRegistry, DeviceEventEmitter, Linking, Platform, StyleSheet} from 'react-native';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';

import {name as appName} from '../../app.json';
import {App} from '../../src/app/App';
import {authPersistence} from '../../src/shared/native/authPersistence';
import {createPhoneServices} from '../../src/shared/native/createPhoneServices';
import {deviceStorage} from '../../src/shared/native/deviceStorage';
import {colors} from '../../src/shared/theme/colors';
import {createDevEnvironment} from '../app/createDevEnvironment';
import {DevBar} from '../app/DevBar';
import type {SentMail} from '../app/devInbox';
import {getPorts, LOOPBACK_HOST} from '../settings';

// The Android emulator's alias for the computer's loopback interface.
const ANDROID_EMULATOR_HOST = '10.0.2.2';

const host = Platform.OS === 'android' ? ANDROID_EMULATOR_HOST : LOOPBACK_HOST;
const environment = createDevEnvironment({
  host,
  ports: getPorts(undefined),
  persistence: authPersistence,
  storage: deviceStorage,
});
const services = {...createPhoneServices(environment.services.backend), ...environment.services};

const openMail = ({requestType, oobLink}: SentMail): void => {
  if (requestType === 'EMAIL_SIGNIN') {
    DeviceEventEmitter.emit('url', {url: oobLink});
  } else {
    Linking.openURL(oobLink.replace(LOOPBACK_HOST, host));
  }
};

const PhoneDevApp = () => (
  <SafeAreaProvider>
    <SafeAreaView edges={['top']} style={styles.bar}>
      <DevBar environment={environment} onOpenMail={openMail} />
    </SafeAreaView>
    <App services={services} />
  </SafeAreaProvider>
);

const styles = StyleSheet.create({bar: {backgroundColor: colors.ink}});

AppRegistry.registerComponent(appName, () => PhoneDevApp);
