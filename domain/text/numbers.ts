import type {Language} from './language';

const ARABIC_INDIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;
const DIRECTION_MARKS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

/** Converts Arabic-Indic and Persian digits to Latin, and drops invisible direction marks. */
export const normalizeDigits = (text: string): string =>
  text
    .replace(DIRECTION_MARKS, '')
    .replace(/[٠-٩]/g, digit => String(digit.charCodeAt(0) - ARABIC_INDIC_ZERO))
    .replace(/[۰-۹]/g, digit => String(digit.charCodeAt(0) - PERSIAN_ZERO))
    .replace(/٫/g, '.');

/** Parses a typed number with a decimal comma or point. Returns null if any text is left over. */
export const parseNumber = (text: string): number | null => {
  const normalized = normalizeDigits(text).trim().replace(',', '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : null;
};

export const localizeDecimal = (value: number | string, language: Language): string =>
  language === 'fr' ? String(value).replace('.', ',') : String(value);
