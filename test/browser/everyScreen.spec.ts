import {groupBy} from 'es-toolkit';

import {findInSource} from '../support/sourceFiles';
import {clickTab, navigateTo} from './support/device';
import {expect, test} from './support/fixtures';
import {DEMO_TIME, getDemoHome, resolvePath, SCREENS, visitScreens} from './support/screenCatalog';
import {
  listAxeViolations,
  listClippedTexts,
  listUnmirroredTexts,
  listUntranslatedTexts,
} from './support/screenChecks';

const DEMO_TEXTS = findInSource(['dev/demo'], /'([A-Z\d][^'\n]*)'/g);

const LANGUAGE_PICKER_PATHS = {admin: '/manage', visitor: '/', newcomer: '/', invitee: '/'};

test.beforeEach(async ({setClock}) => {
  test.slow();
  await getDemoHome();
  setClock(DEMO_TIME);
});

test('every route is in the screen catalog', async () => {
  const home = await getDemoHome();
  const catalogPaths = await Promise.all(SCREENS.map(screen => resolvePath(screen, home)));
  const isCovered = route =>
    catalogPaths.some(path => new RegExp(`^/${route.replace(/:\w+/g, '[^/]+')}(\\?|$)`).test(path));

  expect(
    findInSource(['src/app/routes'], /path: '(.*?)'/g).filter(route => !isCovered(route)),
  ).toEqual([]);
});

test('the axe check reports a button without a name', async ({openDevice}) => {
  const page = await openDevice(null);
  await page.getByRole('button', {name: 'Sign in'}).waitFor();
  await page.evaluate(() => document.body.prepend(document.createElement('button')));

  expect(await listAxeViolations(page)).toContain('button-name: <button></button>');
});

for (const [role, screens] of Object.entries(groupBy(SCREENS, screen => screen.roles[0]))) {
  test(`the ${role}’s screens meet WCAG 2.2 AA and fit 320 points at 200% text`, async ({
    openDevice,
  }) => {
    const {members} = await getDemoHome();
    const page = await openDevice(members[role], {device: 'narrow', textScale: 2, language: 'fr'});

    await visitScreens(page, screens, 'fr', async ({name}) => {
      expect.soft(await listClippedTexts(page), `${name}: clipped text`).toEqual([]);
      expect.soft(await listAxeViolations(page), `${name}: axe`).toEqual([]);
    });
  });

  test(`acceptance check 12: the ${role}’s screens are translated and mirrored in Arabic`, async ({
    openDevice,
  }) => {
    const {members} = await getDemoHome();
    const page = await openDevice(members[role], {path: LANGUAGE_PICKER_PATHS[role] ?? '/me'});
    await clickTab(page, 'العربية');
    await navigateTo(page, '/');

    await visitScreens(page, screens, 'ar', async ({name}) => {
      expect
        .soft(await listUntranslatedTexts(page, DEMO_TEXTS), `${name}: untranslated`)
        .toEqual([]);
      expect.soft(await listUnmirroredTexts(page), `${name}: not mirrored`).toEqual([]);
    });
  });
}
