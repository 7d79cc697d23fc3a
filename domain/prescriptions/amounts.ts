import {normalizeDigits} from '../text/numbers';

// A number with at least one separator. A leading separator counts unless it ends a word.
const SEPARATED_NUMBER = /(?:\d+|\B)(?:[.,]\d+)+/g;
const AMBIGUOUS_NUMBER = /^[1-9]\d*[.,]\d{3}$/;

const cleanAmount = (text: string): string =>
  normalizeDigits(text)
    .replace(/(\d)[،٬](?=\d)/g, '$1,')
    .replace(/\s+/g, ' ')
    .trim();

const formatDecimal = (numberText: string): string => {
  const value = Number(numberText.replace(',', '.'));
  // Several separators, as in 1,000,000, are digit grouping and stay as typed.
  return Number.isNaN(value) ? numberText : String(value);
};

/** Writes decimals the safe way: `.5` becomes `0.5`, and `1.0` becomes `1`. */
export const normalizeAmount = (text: string): string =>
  cleanAmount(text).replace(SEPARATED_NUMBER, number =>
    AMBIGUOUS_NUMBER.test(number) ? number : formatDecimal(number),
  );

/** Lists the two readings of an amount such as `1,000 mg`. Empty if it has only one. */
export const listAmountReadings = (text: string): string[] => {
  const amount = normalizeAmount(text);
  const asThousands = amount.replace(SEPARATED_NUMBER, number =>
    AMBIGUOUS_NUMBER.test(number) ? number.replace(/[.,]/, '') : number,
  );
  return asThousands === amount
    ? []
    : [asThousands, amount.replace(SEPARATED_NUMBER, formatDecimal)];
};
