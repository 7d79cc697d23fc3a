import {memoize} from 'es-toolkit';

import {type Currency, CURRENCY_DECIMALS} from '../facility/currencies';
import type {Language} from '../text/language';
import {localizeDecimal} from '../text/numbers';

export const QUANTITY_DECIMALS = 3;

const QUANTITY_SCALE = 10 ** QUANTITY_DECIMALS;

// Arabic uses the English format, because Hermes on iOS cannot select Latin digits for `ar`.
const NUMBER_LOCALES: Record<Language, string> = {en: 'en-GB', fr: 'fr-FR', ar: 'en-GB'};

/** Multiplies minor units by a quantity in integer arithmetic. A half rounds away from zero. */
export const multiplyAmount = (minorUnits: number, quantity: number): number => {
  const scaled = BigInt(Math.abs(minorUnits)) * BigInt(Math.round(quantity * QUANTITY_SCALE));
  const rounded = (scaled + BigInt(QUANTITY_SCALE / 2)) / BigInt(QUANTITY_SCALE);
  return Number(minorUnits < 0 ? -rounded : rounded);
};

export const convertToMinorUnits = (majorUnits: number, currency: Currency): number =>
  Math.round(majorUnits * 10 ** CURRENCY_DECIMALS[currency]);

const convertToMajorUnits = (minorUnits: number, currency: Currency): number =>
  minorUnits / 10 ** CURRENCY_DECIMALS[currency];

const getCurrencyFormat = memoize(
  ([currency, language]: [Currency, Language]) =>
    new Intl.NumberFormat(NUMBER_LOCALES[language], {
      style: 'currency',
      currency,
      minimumFractionDigits: CURRENCY_DECIMALS[currency],
      maximumFractionDigits: CURRENCY_DECIMALS[currency],
    }),
  {getCacheKey: String},
);

/** For example `2 621,98 €`. U+202F becomes U+00A0, because the font has no glyph for it. */
export const formatMoney = (minorUnits: number, currency: Currency, language: Language): string =>
  getCurrencyFormat([currency, language])
    .format(convertToMajorUnits(minorUnits, currency))
    .replace(/\u202F/g, '\u00A0');

/** An amount without symbol or grouping, for an input field or a spreadsheet cell. */
export const formatPlainAmount = (
  minorUnits: number,
  currency: Currency,
  language: Language,
): string =>
  localizeDecimal(
    convertToMajorUnits(minorUnits, currency).toFixed(CURRENCY_DECIMALS[currency]),
    language,
  );

export const formatQuantity = (quantity: number, language: Language): string =>
  localizeDecimal(String(quantity), language);
