import {flattenObject} from 'es-toolkit';

import {COLORS, TINTS} from '../../functions/src/pdf/theme';
import {TERMS} from '../../functions/src/wording/createWording';
import * as ar from '../../src/features/localisation/ar';
import * as en from '../../src/features/localisation/en';
import * as fr from '../../src/features/localisation/fr';
import {colors, tints} from '../../src/shared/theme/colors';

const listPlaceholders = language =>
  Object.entries(flattenObject(TERMS[language].pdf)).map(([key, text]) => [
    key,
    text.match(/\{\{\w+\}\}/g)?.sort(),
  ]);

test.each(Object.entries({en, fr, ar}))(
  '%s documents use the same terms as the app',
  (language, appTerms) => {
    const {pdf, ...sharedTerms} = TERMS[language];
    expect({...appTerms}).toMatchObject(sharedTerms);
  },
);

test.each(['fr', 'ar'])('%s documents use the same placeholders as English ones', language => {
  expect(listPlaceholders(language)).toEqual(listPlaceholders('en'));
});

test('documents use the same colours as the app', () => {
  expect({colors, tints}).toMatchObject({colors: COLORS, tints: TINTS});
});
