import createBidi from 'bidi-js';

import type {Paragraph} from './paragraphs';

export type Script = 'arabic' | 'other';

/** Text that is drawn with one font in one call. */
export type TextRun = {text: string; script: Script};

/** `end` is exclusive. */
export type TextRange = {start: number; end: number};

const bidi = createBidi();

const ARABIC_CHARACTERS = String.raw`\p{Script=Arabic}\u0600-\u06FF`;
const ARABIC_CHARACTER = new RegExp(`[${ARABIC_CHARACTERS}]`, 'u');

// Vowel marks, the tatweel and the non-joiner belong to a word, but not to the Arabic script.
const ARABIC_WORD = String.raw`(?:\p{Script=Arabic}|[\u064B-\u065F]|\u0670|\u0640|\u200C)+`;
const SCRIPT_RUN = new RegExp(
  `${ARABIC_WORD}(?: ${ARABIC_WORD})*|[^${ARABIC_CHARACTERS}]+|.`,
  'gu',
);

const DIRECTION_CONTROLS = /[\u061C\u200E\u200F\u2066-\u2069]/g;

export const splitByScript = (text: string): TextRun[] =>
  (text.replace(DIRECTION_CONTROLS, '').match(SCRIPT_RUN) ?? []).map(runText => ({
    text: runText,
    script: ARABIC_CHARACTER.test(runText) ? 'arabic' : 'other',
  }));

/** pdfkit places words from left to right, but shapes and reverses each Arabic word itself. */
const restoreLetterOrder = (run: TextRun): TextRun =>
  run.script === 'arabic'
    ? {...run, text: run.text.replace(/[^ ]+/g, word => [...word].reverse().join(''))}
    : run;

/** Returns the runs of each line of a paragraph, from left to right. */
export const reorderLines = ({text, direction}: Paragraph, lines: TextRange[]): TextRun[][] => {
  if (direction === 'ltr' && !ARABIC_CHARACTER.test(text)) {
    return lines.map(({start, end}) => splitByScript(text.slice(start, end)));
  }
  const levels = bidi.getEmbeddingLevels(text, direction);
  return lines.map(({start, end}) => {
    const visualText = bidi.getReorderedString(text, levels, start, end - 1).slice(start, end);
    return splitByScript(visualText).map(restoreLetterOrder);
  });
};
