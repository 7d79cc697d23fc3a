import {cpSync, existsSync, readFileSync} from 'node:fs';
import {basename, join} from 'node:path';

import firebaseConfig from '../../firebase.json';
import {HANDLERS} from '../../functions/src/handlers';
import {TRIGGERS} from '../../functions/src/triggers/triggers';
import {runCommand, setUpTemporaryDirectory} from './commands';

// Outside the project, so that a dependency missing from functions/package.json cannot resolve.
const deployDirectory = setUpTemporaryDirectory();

beforeAll(async () => {
  const {source, ignore} = firebaseConfig.functions;
  await runCommand('npm', ['run', 'build', '--workspace', source]);
  cpSync(source, deployDirectory, {
    recursive: true,
    filter: path => !ignore.includes(basename(path)),
  });
  await runCommand('npm', ['ci', '--omit=dev', '--prefer-offline', '--no-audit'], {
    cwd: deployDirectory,
  });
});

test('the deployed directory loads by itself, with every function and no dev call', async () => {
  const output = await runCommand('node', ['--print', 'Object.keys(require("./")).join()'], {
    cwd: deployDirectory,
    env: {...process.env, GCLOUD_PROJECT: 'demo-release', METADATA_SERVER_DETECTION: 'none'},
  });

  const expectedNames = [
    ...HANDLERS.map(handler => handler.call.name),
    ...TRIGGERS.map(trigger => trigger.name),
    'scheduledJob',
  ];
  expect(output.trim().split(',').sort()).toEqual(expectedNames.sort());
});

test('the deployed directory has every font that the PDFs use', () => {
  const bundle = readFileSync(join(deployDirectory, 'lib/index.js'), 'utf8');
  const fontPaths = bundle
    .match(/[^"]+\.ttf(?=")/g)
    .map(modulePath => join(deployDirectory, 'node_modules', modulePath));

  expect(fontPaths.filter(path => !existsSync(path))).toEqual([]);
});
