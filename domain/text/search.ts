import {normalizeDigits} from './numbers';

const DIACRITICS = /[\u0300-\u036F]|[\u064B-\u065F]|\u0670|\u0640/g;

// Letters that Unicode decomposition does not reduce to the form that people type.
const LETTER_VARIANTS: Record<string, string> = {
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ٱ: 'ا',
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
};

/** Removes differences of case, accents, punctuation and Arabic letter variants. */
export const foldText = (text: string): string =>
  normalizeDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(/[ةىیکٱœæß]/g, letter => LETTER_VARIANTS[letter] ?? letter)
    .replace(/[\s'’_/-]+/g, ' ')
    .trim();

/** Returns the items whose text contains every word of `searchText`. */
export const filterBySearch = <T>(
  items: readonly T[],
  searchText: string,
  getText: (item: T) => string,
): readonly T[] => {
  const words = foldText(searchText).split(' ').filter(Boolean);
  if (words.length === 0) {
    return items;
  }
  return items.filter(item => {
    const text = foldText(getText(item));
    return words.every(word => text.includes(word));
  });
};
