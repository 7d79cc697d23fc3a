import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

import {dependencies} from '../../package.json';
import {runCommand, setUpTemporaryDirectory} from './commands';

const PUSH_TOKEN_DIRECTORY = 'modules/push-token';

const codegenDirectory = setUpTemporaryDirectory();

const readFileByName = (directory, fileName) => {
  const path = readdirSync(directory, {recursive: true}).find(name =>
    name.endsWith(`/${fileName}`),
  );
  return readFileSync(join(directory, path), 'utf8');
};

const listMatches = (text, pattern) => new Set([...text.matchAll(pattern)].map(([, name]) => name));

const isNativeLibrary = packageName =>
  packageName !== 'react-native' &&
  readdirSync(`node_modules/${packageName}`).some(name => name.endsWith('.podspec'));

test('every native dependency is autolinked on both platforms, and nothing else is', async () => {
  const config = JSON.parse(await runCommand('npx', ['react-native', 'config']));
  const expectedNames = [...Object.keys(dependencies).filter(isNativeLibrary), 'laylak-push-token'];

  for (const platform of ['ios', 'android']) {
    const linked = Object.values(config.dependencies).filter(({platforms}) => platforms[platform]);
    expect(linked.map(({name}) => name).sort()).toEqual(expectedNames.sort());
  }
});

describe('the push-token module', () => {
  beforeAll(() => runCommand('npx', ['react-native', 'codegen', '--outputPath', codegenDirectory]));

  describe.each([
    {
      specName: 'NativePushTokenSpec.java',
      specMethod: /abstract void (\w+)\(/g,
      sourceName: 'PushTokenModule.kt',
      sourceMethod: /override fun (\w+)\(promise: Promise\)/g,
    },
    {
      specName: 'PushTokenSpec/PushTokenSpec.h',
      specMethod: /\(void\)(\w+):\(RCTPromiseResolveBlock\)/g,
      sourceName: 'LLKPushTokenModule.mm',
      sourceMethod: /\(void\)(\w+):\(RCTPromiseResolveBlock\)/g,
    },
  ])('$sourceName', ({specName, specMethod, sourceName, sourceMethod}) => {
    const source = readFileByName(PUSH_TOKEN_DIRECTORY, sourceName);

    test('implements the methods that codegen declares', () => {
      const expectedMethods = listMatches(readFileByName(codegenDirectory, specName), specMethod);

      expect(expectedMethods).toContain('getToken');
      expect(listMatches(source, sourceMethod)).toEqual(expectedMethods);
    });

    test('emits the events that codegen declares', () => {
      const emitter = /(emitOn\w+)/g;
      const expectedEvents = listMatches(readFileByName(codegenDirectory, specName), emitter);

      expect(expectedEvents).toContain('emitOnTap');
      expect(listMatches(source, emitter)).toEqual(expectedEvents);
    });
  });
});
