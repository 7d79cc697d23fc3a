import './src/shared/native/polyfills';

import {AppRegistry} from 'react-native';

import {ReleaseApp} from './App';
import {name as appName} from './app.json';

AppRegistry.registerComponent(appName, () => ReleaseApp);
