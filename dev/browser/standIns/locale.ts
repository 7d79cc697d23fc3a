import type {Locale} from '../../../src/shared/ports/locale';

const {timeZone} = Intl.DateTimeFormat().resolvedOptions();

export const locale: Locale = {
  listLanguages: () => navigator.languages.map(tag => new Intl.Locale(tag).language),
  getTimezone: () => timeZone,
  getCurrency: () => undefined,
};
