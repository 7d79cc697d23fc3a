import {foldText} from '../text/search';

// English, French, and Arabic as written in Egypt and the Gulf, the Levant and the Maghreb.
const MONTH_NAMES = [
  ['january', 'janvier', 'يناير', 'كانون الثاني', 'جانفي'],
  ['february', 'février', 'فبراير', 'شباط', 'فيفري'],
  ['march', 'mars', 'مارس', 'آذار'],
  ['april', 'avril', 'أبريل', 'نيسان', 'أفريل'],
  ['may', 'mai', 'مايو', 'أيار', 'ماي'],
  ['june', 'juin', 'يونيو', 'يونيه', 'حزيران', 'جوان'],
  ['july', 'juillet', 'يوليو', 'يوليه', 'تموز', 'جويلية', 'يوليوز'],
  ['august', 'août', 'أغسطس', 'آب', 'أوت', 'غشت'],
  ['september', 'septembre', 'سبتمبر', 'أيلول', 'شتنبر'],
  ['october', 'octobre', 'أكتوبر', 'تشرين الأول'],
  ['november', 'novembre', 'نوفمبر', 'تشرين الثاني', 'نونبر'],
  ['december', 'décembre', 'ديسمبر', 'كانون الأول', 'دجنبر'],
].map(names => names.map(foldText));

const LATIN_ABBREVIATION = /^[a-z]{3,}$/;

// The Levantine names have two words, of which the second starts with the article.
const WORD = /[a-z]+|[\u0621-\u064A]+( ال[\u0621-\u064A]+)?/g;

const parseMonthName = (word: string): number[] => {
  const isMatch = (name: string): boolean =>
    LATIN_ABBREVIATION.test(word) ? name.startsWith(word) : name === word;
  const months = MONTH_NAMES.flatMap((names, index) => (names.some(isMatch) ? [index + 1] : []));
  return months.length === 1 ? months : [];
};

/** Returns the month (1 to 12) that `text` names last, since "mar." can also be a weekday. */
export const findNamedMonth = (text: string): number | undefined =>
  (foldText(text).match(WORD) ?? []).flatMap(parseMonthName).at(-1);
