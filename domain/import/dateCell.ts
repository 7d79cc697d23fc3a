import {z} from 'zod';

import {normalizeDigits} from '../text/numbers';
import {addDays, type LocalDate} from '../time/localDate';
import {findNamedMonth} from './monthNames';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** A cell's date under each order. Null where that order gives no calendar date. */
export type DateCandidates = Record<DateOrder, LocalDate | null>;

const MAX_DATE_LENGTH = 60;
const EXCEL_EPOCH = '1899-12-30';
// A smaller number could be a year on its own.
const MIN_EXCEL_SERIAL = 2200;

const TIME_SUFFIX = /[T\s]\d{1,2}:\d{2}.*$/;
const EXCEL_SERIAL = /^\d{4,5}([.,]0+)?$/;
const COMPACT_ISO_DATE = /^(\d{4})(\d{2})(\d{2})$/;

const isoDateSchema = z.iso.date();

const expandYear = (digits: string, latestYear: number): string =>
  digits.length === 2 ? String(latestYear - ((latestYear - Number(digits)) % 100)) : digits;

const buildUnambiguous = (date: LocalDate | null): DateCandidates => ({dmy: date, mdy: date});

/** Parses a date as offices write it. A two-digit year is the last such year up to `latestYear`. */
export const parseDateCell = (cell: string, latestYear: number): DateCandidates => {
  if (cell.length > MAX_DATE_LENGTH) {
    return buildUnambiguous(null);
  }
  const text = normalizeDigits(cell).replace(TIME_SUFFIX, '').replace(COMPACT_ISO_DATE, '$1-$2-$3');
  if (EXCEL_SERIAL.test(text) && parseInt(text, 10) >= MIN_EXCEL_SERIAL) {
    return buildUnambiguous(addDays(EXCEL_EPOCH, parseInt(text, 10)));
  }

  const buildDate = (year: string, month: string, day: string): LocalDate | null => {
    const date = [expandYear(year, latestYear), month.padStart(2, '0'), day.padStart(2, '0')];
    return isoDateSchema.safeParse(date.join('-')).data ?? null;
  };

  const numbers = text.match(/\d+/g) ?? [];
  const [first = '', second = '', third = ''] = numbers;
  const isYearFirst = first.length === 4;
  const namedMonth = findNamedMonth(text);

  if (numbers.length === 2 && namedMonth) {
    const [year, day] = isYearFirst ? [first, second] : [second, first];
    return buildUnambiguous(buildDate(year, String(namedMonth), day));
  }
  if (numbers.length !== 3) {
    return buildUnambiguous(null);
  }
  return isYearFirst
    ? buildUnambiguous(buildDate(first, second, third))
    : {dmy: buildDate(third, second, first), mdy: buildDate(third, first, second)};
};

/** Parses a cell for its shape alone, where the century of a two-digit year does not matter. */
const parseDateShape = (cell: string): DateCandidates => parseDateCell(cell, 2000);

export const isDateCell = (cell: string): boolean =>
  Object.values(parseDateShape(cell)).some(Boolean);

/** Returns the order that some cell proves and no cell contradicts, or null. */
export const inferDateOrder = (cells: string[]): DateOrder | null => {
  const candidates = cells.map(parseDateShape);
  const hasDayFirst = candidates.some(({dmy, mdy}) => dmy && !mdy);
  const hasMonthFirst = candidates.some(({dmy, mdy}) => mdy && !dmy);
  if (hasDayFirst === hasMonthFirst) {
    return null;
  }
  return hasDayFirst ? 'dmy' : 'mdy';
};

export const isOrderDependent = (cell: string): boolean => {
  const {dmy, mdy} = parseDateShape(cell);
  return dmy !== mdy;
};
