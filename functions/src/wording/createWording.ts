import {compact, memoize} from 'es-toolkit';

import {formatPlaceholder} from '../../../domain/text/formatPlaceholder';
import {getDirection, type Language} from '../../../domain/text/language';
import {type DateStyle, formatLocalDate} from '../../../domain/time/formatDate';
import type {LocalDate} from '../../../domain/time/localDate';
import {getLocalDate, getLocalTime} from '../../../domain/time/zone';
import ar from './ar.json';
import en from './en.json';
import fr from './fr.json';

/** Every namespace but `pdf` is a subset of the app's, which a test enforces. */
export type Terms = typeof en;

export const TERMS: Record<Language, Terms> = {en, fr, ar};

type TextPart = string | false | null | undefined;

/** The words and formats of an exported document, in one language and the facility's zone. */
export type Wording = {
  language: Language;
  timezone: string;
  terms: Terms;
  /** Replaces each `{{name}}` in `template`. */
  interpolate: (template: string, values: Record<string, string | number>) => string;
  formatValue: (value: string | number) => string;
  /** Joins the non-empty parts with a middle dot. Each keeps its own direction. */
  joinParts: (...parts: TextPart[]) => string;
  joinList: (items: string[]) => string;
  formatDate: (date: LocalDate, style?: DateStyle) => string;
  /** Leaves out the date if it equals `impliedDate`. */
  formatInstant: (instant: Date, impliedDate?: LocalDate) => string;
};

export const createWording = (language: Language, timezone: string): Wording => {
  const isRightToLeft = getDirection(language) === 'rtl';

  const formatValue = (value: string | number): string => formatPlaceholder(value, language);

  const formatCachedDate = memoize(
    ([date, style]: [LocalDate, DateStyle | undefined]) => formatLocalDate(date, language, style),
    {getCacheKey: String},
  );
  const formatDate: Wording['formatDate'] = (date, style) => formatCachedDate([date, style]);

  return {
    language,
    timezone,
    terms: TERMS[language],
    interpolate: (template, values) =>
      template.replace(/\{\{(\w+)\}\}/g, (_, name: string) => formatValue(values[name] ?? '')),
    formatValue,
    joinParts: (...parts) => compact(parts).map(formatValue).join(' · '),
    joinList: items => items.map(formatValue).join(isRightToLeft ? '، ' : ', '),
    formatDate,
    formatInstant: (instant, impliedDate) => {
      const date = getLocalDate(instant, timezone);
      const time = getLocalTime(instant, timezone);
      return date === impliedDate ? time : `${formatDate(date)} ${formatValue(time)}`;
    },
  };
};
