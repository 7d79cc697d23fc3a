import {noop} from 'es-toolkit';
import {createInstance, type FormatterModule, type i18n, type ResourceLanguage} from 'i18next';

import {formatPlaceholder} from '../../../domain/text/formatPlaceholder';
import {type Language, parseLanguage} from '../../../domain/text/language';
import * as ar from './ar';
import * as en from './en';
import * as fr from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en & {errors: Record<string, string>};
  }
}

/** Gathers each area's `errors` into one namespace, where reason codes are looked up. */
const addErrorsNamespace = (namespaces: Record<string, object>): ResourceLanguage => ({
  ...namespaces,
  errors: Object.assign(
    {},
    ...Object.values(namespaces).map(namespace => Reflect.get(namespace, 'errors')),
  ),
});

const placeholderFormatter: FormatterModule = {
  type: 'formatter',
  init: noop,
  add: noop,
  addCached: noop,
  format: (value: string | number | null | undefined, _format, language = '') =>
    formatPlaceholder(value ?? '', parseLanguage(language) ?? 'en'),
};

export const createI18n = (language: Language): i18n => {
  const instance = createInstance().use(placeholderFormatter);
  instance.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    resources: {en: addErrorsNamespace(en), fr: addErrorsNamespace(fr), ar: addErrorsNamespace(ar)},
    // React Native needs no HTML escaping.
    interpolation: {escapeValue: false, alwaysFormat: true},
  });
  return instance;
};
