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

/** Also matches `searchWord` against consecutive words, as "benaissa" against "ben aissa". */
const containsSearchWord = (words: string[], searchWord: string): boolean =>
  words.some(
    (word, index) =>
      word.includes(searchWord) || words.slice(index).join('').startsWith(searchWord),
  );

/** Returns the items whose text contains every word of `searchText`. */
export const filterBySearch = <T>(
  items: readonly T[],
  searchText: string,
  getText: (item: T) => string,
): readonly T[] => {
  const searchWords = foldText(searchText).split(' ').filter(Boolean);
  if (searchWords.length === 0) {
    return items;
  }
  return items.filter(item => {
    const words = foldText(getText(item)).split(' ');
    return searchWords.every(searchWord => containsSearchWord(words, searchWord));
  });
};
