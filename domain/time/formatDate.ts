import moment from 'moment';
import 'moment/locale/ar-ly';
import 'moment/locale/fr';

import type {Language} from '../text/language';
import type {LocalDate} from './localDate';

// Importing a locale also makes it the global default.
moment.locale('en');

// ar-ly combines the standard Arabic month names with Latin digits.
const MOMENT_LOCALES: Record<Language, string> = {en: 'en', fr: 'fr', ar: 'ar-ly'};

const PATTERNS = {
  full: 'D MMM YYYY',
  dayMonth: 'D MMM',
  weekdayDayMonth: 'dddd D MMMM',
  weekdayDay: 'ddd D',
  stackedWeekdayDay: 'dd[\n]D',
  weekday: 'dddd',
  shortWeekday: 'ddd',
  monthYear: 'MMMM YYYY',
};

export type DateStyle = keyof typeof PATTERNS;

export const formatLocalDate = (
  date: LocalDate,
  language: Language,
  style: DateStyle = 'full',
): string => moment.utc(date).locale(MOMENT_LOCALES[language]).format(PATTERNS[style]);
