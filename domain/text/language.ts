export const LANGUAGES = ['en', 'fr', 'ar'] as const;

export type Language = (typeof LANGUAGES)[number];

export const parseLanguage = (code: string | null | undefined): Language | undefined =>
  LANGUAGES.find(language => language === code);

export const getDirection = (language: Language): 'ltr' | 'rtl' =>
  language === 'ar' ? 'rtl' : 'ltr';
