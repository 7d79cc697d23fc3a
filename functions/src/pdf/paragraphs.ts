import {isolateText} from '../../../domain/text/isolate';

export type Direction = 'ltr' | 'rtl';

export type Paragraph = {text: string; direction: Direction};

const ARABIC_LETTER = /\p{Script=Arabic}/u;
const ISOLATE = /[\u2066-\u2068]/;
const RIGHT_TO_LEFT_VALUE = /\u2067[^\u2069]*/g;

const ALPHANUMERIC = String.raw`[\d\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}µ°%₂]`;

/** A value such as `1-2 tablets`, `38.2 °C`, a phone number or an IBAN. */
const LEFT_TO_RIGHT_PHRASE = new RegExp(
  String.raw`\+?${ALPHANUMERIC}(?:[.,:/+–'’-]?\s?${ALPHANUMERIC})*`,
  'gu',
);

const normalizeText = (text: string): string =>
  text
    .normalize()
    .replace(/\p{Control}/gu, ' ')
    // A direction override could make a stored value read as another.
    .replace(/[\u202A-\u202E]|\p{Variation_Selector}/gu, '')
    // The fonts have no astral glyphs, and bidi-js would reverse a surrogate pair.
    .replace(/[\u{10000}-\u{10FFFF}]/gu, '\uFFFD');

/** Text composed from isolated values follows the document. Typed text follows its own words. */
const detectDirection = (text: string, documentDirection: Direction): Direction => {
  if (ISOLATE.test(text)) {
    return documentDirection;
  }
  if (!ARABIC_LETTER.test(text)) {
    return 'ltr';
  }
  const words = text.match(/[\p{Letter}\p{Mark}]+/gu) ?? [];
  const arabicWords = words.filter(word => ARABIC_LETTER.test(word));
  if (arabicWords.length * 2 >= words.length) {
    return 'rtl';
  }
  return words[0] === arabicWords[0] ? documentDirection : 'ltr';
};

const isolatePhrases = (text: string): string => text.replace(LEFT_TO_RIGHT_PHRASE, isolateText);

/** Splits `text` at line breaks, and isolates the values inside its right-to-left parts. */
export const splitIntoParagraphs = (text: string, documentDirection: Direction): Paragraph[] =>
  text
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map(normalizeText)
    .map(line =>
      detectDirection(line, documentDirection) === 'rtl'
        ? {text: isolatePhrases(line), direction: 'rtl'}
        : {text: line.replace(RIGHT_TO_LEFT_VALUE, isolatePhrases), direction: 'ltr'},
    );

/** For text that repeats on every page, where typed line breaks could fill the page. */
export const joinParagraphs = (text: string): string => text.replace(/[^\S\u00A0]+/g, ' ');
