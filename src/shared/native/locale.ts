import {getCurrencies, getLocales, getTimeZone} from 'react-native-localize';

import type {Locale} from '../ports/locale';

export const locale: Locale = {
  listLanguages: () => getLocales().map(({languageCode}) => languageCode),
  getTimezone: getTimeZone,
  getCurrency: () => getCurrencies()[0],
};
