import {readdirSync, readFileSync} from 'node:fs';

import {LINK_PREFIX} from '../../domain/notifications/notification';
import {LANGUAGES} from '../../domain/text/language';
import {findInSource} from '../support/sourceFiles';

const ADAPTER_DIRECTORIES = ['src/shared/native'];

const infoPlist = readFileSync('ios/Laylak/Info.plist', 'utf8');
const xcodeProject = readFileSync('ios/Laylak.xcodeproj/project.pbxproj', 'utf8');
const androidManifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');

const listUsageKeys = text => text.match(/NS\w+UsageDescription/g).sort();

test.each(LANGUAGES)('iOS explains every permission in %s', language => {
  const strings = readFileSync(`ios/Laylak/${language}.lproj/InfoPlist.strings`, 'utf8');
  expect(listUsageKeys(strings)).toEqual(listUsageKeys(infoPlist));
});

test('the Podfile sets up exactly the permissions that the adapters request', () => {
  const [, handlerList] = readFileSync('ios/Podfile', 'utf8').match(/^setup_permissions\((.*)\)/m);
  const requested = findInSource(ADAPTER_DIRECTORIES, /PERMISSIONS\.IOS\.(\w+)/g);

  expect(new Set(handlerList.toUpperCase().match(/\w+/g))).toEqual(
    new Set(requested.map(name => name.replaceAll('_', ''))),
  );
});

test.each(findInSource(ADAPTER_DIRECTORIES, /PERMISSIONS\.ANDROID\.(\w+)/g))(
  'the Android manifest declares %s',
  name => {
    expect(androidManifest).toMatch(new RegExp(`permission\\.${name}"(?! tools:node="remove")`));
  },
);

test.each(readdirSync('assets/fonts').filter(name => name.endsWith('.ttf')))(
  'iOS bundles and registers %s',
  fileName => {
    expect(xcodeProject).toContain(`${fileName} in Resources */,`);
    expect(infoPlist).toContain(`<string>${fileName}</string>`);
  },
);

test.each(readdirSync('ios/Laylak').filter(name => name.endsWith('.swift')))(
  'iOS compiles %s',
  fileName => {
    expect(xcodeProject).toContain(`${fileName} in Sources */,`);
  },
);

test('iOS declares the scene delegate that the iOS 27 SDK requires', () => {
  expect(infoPlist).toMatch(
    /<key>UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.SceneDelegate</,
  );
});

test('both projects register the scheme of the app’s links', () => {
  const scheme = LINK_PREFIX.replace('://', '');
  expect(infoPlist).toContain(`<string>${scheme}</string>`);
  expect(androidManifest).toContain(`android:scheme="${scheme}"`);
});

test('neither project allows cleartext traffic in a release', () => {
  expect(infoPlist).not.toMatch(/<key>NSAllows\w+<\/key>\s*<true\/>/);
  expect(androidManifest).toContain('android:usesCleartextTraffic="${usesCleartextTraffic}"');
});
