import {randomUUID} from 'node:crypto';

import {expect} from '@playwright/test';
import {once} from 'es-toolkit';

import {DirectServer} from '../../../dev/backend/directServer';
import {seedDemoHome} from '../../../dev/demo/seedDemoHome';
import {inviteMemberCall} from '../../../domain/members/calls';
import {createI18n} from '../../../src/features/localisation/createI18n';
import {loadTables} from '../../support/sourceFiles';
import {parseParisTime} from '../../support/time';
import {navigateTo, remountApp} from './device';

export const DEMO_TIME = '10:20';

/**
 * A row has `name`, `roles` (the first is the screen's main user), and `path`, which is a string
 * or a function of the demo home. `prepare(page, translate)` may then open a sheet or a step.
 */
export const SCREENS = loadTables('test/browser/screens');

/** `members` also has two accounts without a facility: `newcomer`, and `invitee`, who is invited. */
export const getDemoHome = once(async () => {
  const server = new DirectServer();
  const emailPrefix = `${randomUUID().slice(0, 4)}.`;
  const home = await seedDemoHome(server, parseParisTime(DEMO_TIME), emailPrefix);
  const newcomer = await server.createAccount(`${emailPrefix}new@cedar.example`);
  const invitee = await server.createAccount(`${emailPrefix}guest@cedar.example`);
  await server.call(home.members.admin, inviteMemberCall, {email: invitee.email, role: 'nurse'});
  return {...home, members: {...home.members, newcomer, invitee}};
});

const readPageState = page =>
  page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(resolve => setTimeout(() => requestAnimationFrame(resolve), 80));
    const isBusy = [...document.querySelectorAll('[aria-busy="true"]')].some(element =>
      element.checkVisibility(),
    );
    return isBusy || !document.querySelector('#app [role="button"], #app [role="tab"]')
      ? null
      : document.body.innerHTML;
  });

/** Waits until no skeleton shows and the page has stopped changing. */
export const waitUntilSettled = page =>
  expect
    .poll(
      async () => {
        const state = await readPageState(page);
        return state !== null && state === (await readPageState(page));
      },
      {intervals: [0]},
    )
    .toBe(true);

export const resolvePath = ({path}, home) => (typeof path === 'string' ? path : path(home));

/** Shows each screen in turn. A prepared screen may hold input or a sheet, so a restart follows. */
export const visitScreens = async (page, screens, language, inspectScreen) => {
  const home = await getDemoHome();
  const {t} = createI18n(language);
  await waitUntilSettled(page);
  for (const [index, screen] of screens.entries()) {
    const path = await resolvePath(screen, home);
    if (screens[index - 1]?.prepare) {
      await remountApp(page, path);
    } else {
      await navigateTo(page, '/');
      await page.evaluate(() => new Promise(requestAnimationFrame));
      await navigateTo(page, path);
    }
    await waitUntilSettled(page);
    if (screen.prepare) {
      await screen.prepare(page, t);
      await waitUntilSettled(page);
    }
    await inspectScreen(screen);
  }
};
