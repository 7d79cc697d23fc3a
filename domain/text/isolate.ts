import {getDirection, type Language} from './language';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const POP_ISOLATE = '\u2069';
const ARABIC_LETTER_OR_COMMA = /[\u060C\u0621-\u064A]/;
const NUMBER_RANGE = /\d+(?:[.,/]\d+)?(?:[-–]\d+(?:[.,/]\d+)?)+/g;

/** Keeps a value such as `120/80` or `500 mg` in its own order inside right-to-left text. */
export const isolateText = (text: string): string => {
  const opener = ARABIC_LETTER_OR_COMMA.test(text) ? RIGHT_TO_LEFT_ISOLATE : LEFT_TO_RIGHT_ISOLATE;
  return `${opener}${text}${POP_ISOLATE}`;
};

/** Isolates a value that is inserted into a text in `language`, if either runs right to left. */
export const isolateValue = (value: string, language: Language): string =>
  getDirection(language) === 'rtl' || ARABIC_LETTER_OR_COMMA.test(value)
    ? isolateText(value)
    : value;

/** After an Arabic word, the bidirectional algorithm would display `1-2` as `2-1`. */
export const isolateRanges = (text: string): string =>
  ARABIC_LETTER_OR_COMMA.test(text) ? text.replace(NUMBER_RANGE, isolateText) : text;
