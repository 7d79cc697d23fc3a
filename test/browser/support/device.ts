import {delay} from 'es-toolkit';

import {getOrigin} from '../../../dev/backend/environment';
import {TAB_SETTINGS} from '../../../dev/browser/tabSettings';
import {TIMEZONE} from '../../support/time';

/** A page on a dead link cannot reach the emulator. */
const STOP_TIMEOUT_MS = 2000;

export const VIEWPORTS = {
  narrow: {width: 320, height: 640},
  phone: {width: 390, height: 844},
  tablet: {width: 1180, height: 820},
};

/** Opens the app in a browser context of its own, signed in as `member` unless that is null. */
export const openApp = async (browser, member, options = {}) => {
  const {
    path = '/',
    device = 'phone',
    language = 'en',
    textScale = 1,
    hasDevBar = false,
    onError,
    ...contextOptions
  } = options;
  const context = await browser.newContext({
    baseURL: getOrigin('app'),
    viewport: VIEWPORTS[device],
    locale: language,
    timezoneId: TIMEZONE,
    reducedMotion: 'reduce',
    ...contextOptions,
  });
  await context.addInitScript(
    settings =>
      Object.entries(settings).forEach(([key, value]) =>
        sessionStorage.setItem(key, sessionStorage.getItem(key) ?? value),
      ),
    {
      [TAB_SETTINGS.initialLogin]: member?.email ?? '',
      [TAB_SETTINGS.isDevBarHidden]: !hasDevBar,
      [TAB_SETTINGS.textScale]: textScale,
    },
  );

  const page = await context.newPage();
  page.on('pageerror', error => onError?.(error.stack ?? error.message));
  page.on('console', message => message.type() === 'error' && onError?.(message.text()));
  await page.goto(path);
  return page;
};

/** Call it before leaving a page, so that its listeners do not slow the emulator. */
export const stopApp = page =>
  Promise.race([page.evaluate(() => window.stopApp?.()), delay(STOP_TIMEOUT_MS)]);

/** Mounts the app anew at `path`. A page load is slower, and Chromium can stop painting after one. */
export const remountApp = async (page, path) => {
  await stopApp(page);
  await page.evaluate(target => {
    history.replaceState(null, '', target);
    window.startApp();
  }, path);
};

/** Follows an in-app link without restarting the app. */
export const navigateTo = (page, path) =>
  page.evaluate(target => {
    history.pushState(null, '', target);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);

/** Requires a device opened with `hasDevBar`. */
export const setOffline = (page, isOffline) =>
  clickButton(page, isOffline ? 'Go offline' : 'Go online');

export const getButton = (scope, name) => scope.getByRole('button', {name, exact: true});

export const clickButton = (scope, name) => getButton(scope, name).click();

export const clickTab = (scope, name) => scope.getByRole('tab', {name}).click();

export const chooseOption = (scope, name) => scope.getByRole('radio', {name, exact: true}).click();

export const fillField = (scope, name, text) =>
  scope.getByRole('textbox', {name, exact: true}).fill(text);

/** Leaves out matches on screens that lie beneath the current one. */
export const getText = (scope, text) =>
  scope.getByText(text).and(scope.locator(':not([aria-hidden="true"] *)')).filter({visible: true});

export const pickDateTime = async (page, label, value) => {
  await page.getByRole('button', {name: label}).click();
  const dialog = page.getByRole('dialog', {name: label});
  await dialog.locator('input').fill(value);
  await clickButton(dialog, 'Done');
};

export const selectFromList = async (page, label, searchText) => {
  await page.getByRole('button', {name: label}).click();
  const sheet = page.getByRole('dialog', {name: label});
  await sheet.getByRole('searchbox').fill(searchText);
  await sheet.getByRole('button', {name: searchText}).click();
};
