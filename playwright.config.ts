import {defineConfig} from '@playwright/test';

import {getOrigin, PORTS} from './dev/backend/environment';
import {LOOPBACK_HOST} from './dev/settings';
import {getLaunchOptions} from './test/browser/support/launchOptions';

const VITE_CONFIG = '--config dev/browser/vite.config.mts';
const VITE_ADDRESS = `--host ${LOOPBACK_HOST} --port ${PORTS.app} --strictPort`;
const BUILD_COMMAND = `vite build ${VITE_CONFIG}`;
const PREVIEW_COMMAND = `vite preview ${VITE_CONFIG} ${VITE_ADDRESS}`;

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'build/test-results',
  reporter: 'list',
  // The emulated server has one clock, which the tests set.
  workers: 1,
  timeout: 150_000,
  expect: {timeout: 25_000},
  forbidOnly: Boolean(process.env.CI),
  use: {baseURL: getOrigin('app'), actionTimeout: 25_000, launchOptions: getLaunchOptions()},
  webServer: {
    command: process.env.LAYLAK_REUSE_BUILD
      ? PREVIEW_COMMAND
      : `${BUILD_COMMAND} && ${PREVIEW_COMMAND}`,
    url: getOrigin('app'),
    timeout: 240_000,
  },
  projects: [
    {name: 'flows', testMatch: '*.spec.ts'},
    {name: 'screenshots', testMatch: 'takeScreenshots.ts'},
  ],
});
