import {createInstance, type i18n, type ResourceLanguage} from 'i18next';

import {isolateText} from '../../../domain/text/isolate';
import {getDirection, type Language, parseLanguage} from '../../../domain/text/language';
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

export const createI18n = (language: Language): i18n => {
  const instance = createInstance();
  const isolateValue = (value: string): string =>
    getDirection(parseLanguage(instance.language) ?? language) === 'rtl'
      ? isolateText(value)
      : value;

  instance.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    resources: {en: addErrorsNamespace(en), fr: addErrorsNamespace(fr), ar: addErrorsNamespace(ar)},
    // React Native needs no HTML escaping, so the escape hook isolates each value instead.
    interpolation: {escapeValue: true, escape: isolateValue},
  });
  return instance;
};
