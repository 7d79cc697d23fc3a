import {noop} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {type Language, parseLanguage} from '../../../domain/text/language';
import {type Services, useServices} from '../../shared/ports/services';

export const LANGUAGE_STORAGE_KEY = 'language';

/** Returns the language chosen on this device, or else the best match for its locale. */
export const loadLanguage = async ({storage, locale}: Services): Promise<Language> => {
  const stored = await storage.getItem(LANGUAGE_STORAGE_KEY).catch(() => null);
  return [stored, ...locale.listLanguages()].map(parseLanguage).find(Boolean) ?? 'en';
};

export const useChangeLanguage = (): ((language: Language) => Promise<void>) => {
  const {i18n} = useTranslation();
  const {storage} = useServices();
  return async language => {
    await i18n.changeLanguage(language);
    await storage.setItem(LANGUAGE_STORAGE_KEY, language).catch(noop);
  };
};
