import {test as base, expect} from '@playwright/test';

import {DirectServer} from '../../../dev/backend/directServer';
import {getOrigin} from '../../../dev/backend/environment';
import {setSharedClock} from '../../../dev/backend/sharedClock';
import {PROJECT_ID} from '../../../dev/settings';
import {createTestHome} from '../../support/testHome';
import {parseParisTime} from '../../support/time';
import {openApp, stopApp} from './device';

// The browser logs every refused request, and the SDK logs a lost connection.
const EXTERNAL_ERROR = /Failed to load resource|Could not reach Cloud Firestore backend/;

let previousSpecFile;

/** The emulator scans a whole collection per query, so earlier files' homes would slow every test. */
const clearFirestoreBetweenFiles = async specFile => {
  if (specFile !== previousSpecFile) {
    previousSpecFile = specFile;
    const path = `/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
    await fetch(getOrigin('firestore') + path, {method: 'DELETE'});
  }
};

export const test = base.extend({
  // Playwright requires a destructuring pattern as a fixture's first parameter.
  // eslint-disable-next-line no-empty-pattern
  server: async ({}, provide, testInfo) => {
    await clearFirestoreBetweenFiles(testInfo.file);
    const server = new DirectServer();
    setSharedClock(parseParisTime('07:00'));
    await provide(server);
    await server.close();
  },

  home: async ({server}, provide) => provide(await createTestHome(server)),

  /** Sets the time for the apps, the emulated functions and `server`. It does not run the job. */
  setClock: ({server}, provide) =>
    provide(text => {
      server.setNow(parseParisTime(text));
      setSharedClock(parseParisTime(text));
    }),

  /** Opens a separate browser. The test fails if its app logs an error. */
  openDevice: async ({browser}, provide, testInfo) => {
    const errors = [];
    const pages = [];
    const onError = text => EXTERNAL_ERROR.test(text) || errors.push(text);

    await provide(async (member, options = {}) => {
      pages.push(await openApp(browser, member, {onError, ...options}));
      return pages.at(-1);
    });

    for (const [index, page] of pages.entries()) {
      if (testInfo.status !== 'passed' && !page.isClosed()) {
        await page.screenshot({path: testInfo.outputPath(`device-${index}.png`)});
      }
      if (!page.isClosed()) {
        await stopApp(page);
      }
      await page.context().close();
    }
    expect(errors).toEqual([]);
  },
});

export {expect};
