const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const POP_ISOLATE = '\u2069';
const ARABIC_LETTER_OR_COMMA = /[\u060C\u0621-\u064A]/;

/** Keeps a value such as `120/80` or `500 mg` in its own order inside right-to-left text. */
export const isolateText = (text: string): string => {
  const opener = ARABIC_LETTER_OR_COMMA.test(text) ? RIGHT_TO_LEFT_ISOLATE : LEFT_TO_RIGHT_ISOLATE;
  return `${opener}${text}${POP_ISOLATE}`;
};
