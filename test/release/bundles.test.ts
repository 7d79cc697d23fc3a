import {readFileSync, statSync} from 'node:fs';
import {join, relative} from 'node:path';

import {DEMO_PASSWORD} from '../../dev/demo/logins';
import {API_KEY, PROJECT_ID} from '../../dev/settings';
import {runCommand, setUpTemporaryDirectory} from './commands';

const PLATFORMS = ['ios', 'android'];

const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

const DEV_SOURCE_PATH = /^(dev|test|bench|functions|node_modules\/react-(native-web|dom))\//;

const outputDirectory = setUpTemporaryDirectory();

// Gradle and Xcode do not minify either, since Hermes compiles the bundle.
const buildBundle = platform =>
  runCommand('npm', ['run', `bundle:${platform}`, '--', '--minify', 'false']);

const listSourcePaths = bundlePath =>
  JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources.map(source =>
    relative('.', source),
  );

describe.each(PLATFORMS)('the %s release bundle', platform => {
  const bundlePath = `build/${platform}.jsbundle`;

  beforeAll(() => buildBundle(platform));

  test('compiles to Hermes bytecode', async () => {
    const bytecodePath = join(outputDirectory, `${platform}.hbc`);

    // -Og accepts the same input as a release's -O, in a seventh of the time.
    await runCommand(HERMESC_PATH, ['-w', '-Og', '-emit-binary', '-out', bytecodePath, bundlePath]);

    expect(statSync(bytecodePath).size).toBeGreaterThan(0);
  });

  test('holds no dev, test, server or browser module', () => {
    const sourcePaths = listSourcePaths(bundlePath);

    expect(sourcePaths).toContain('App.tsx');
    expect(sourcePaths.filter(path => DEV_SOURCE_PATH.test(path))).toEqual([]);
  });

  // Each victory package pins its own version of the core, so mixed versions add 300 kB each.
  test('holds one copy of victory-core', () => {
    const entryPaths = listSourcePaths(bundlePath).filter(path =>
      path.endsWith('victory-core/lib/index.js'),
    );

    expect(entryPaths).toHaveLength(1);
  });

  test('holds no demo login, emulator project or dev call', () => {
    const bundle = readFileSync(bundlePath, 'utf8');
    const devValues = [DEMO_PASSWORD, PROJECT_ID, API_KEY, 'devSetClock'];

    expect(devValues.filter(value => bundle.includes(value))).toEqual([]);
  });
});
