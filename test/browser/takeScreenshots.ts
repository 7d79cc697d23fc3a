// Narrow the run with --grep "<role> <language> <device>", and SCREENS=<regular expression>.
import {uniq} from 'es-toolkit';

import {LANGUAGES} from '../../domain/text/language';
import {test} from './support/fixtures';
import {DEMO_TIME, getDemoHome, SCREENS, visitScreens} from './support/screenCatalog';

const screenNamePattern = new RegExp(process.env.SCREENS ?? '');

const variants = uniq(SCREENS.flatMap(screen => screen.roles)).flatMap(role =>
  LANGUAGES.flatMap(language => ['phone', 'tablet'].map(device => ({role, language, device}))),
);

// Lets the shards divide this file's tests.
test.describe.configure({mode: 'parallel'});

for (const {role, language, device} of variants) {
  const screens = SCREENS.filter(
    screen => screen.roles.includes(role) && screenNamePattern.test(screen.name),
  );
  if (screens.length === 0) {
    continue;
  }
  test(`${role} ${language} ${device}`, async ({openDevice, setClock}) => {
    test.slow();
    const home = await getDemoHome();
    setClock(DEMO_TIME);
    const page = await openDevice(home.members[role], {language, device});
    await visitScreens(page, screens, language, screen =>
      page.screenshot({path: `build/screenshots/${role}-${screen.name}-${language}-${device}.png`}),
    );
  });
}
