import createBidi from 'bidi-js';

import {isolateText} from '../../../domain/text/isolate';

export type Direction = 'ltr' | 'rtl';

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
const ISOLATE = /[\u2066-\u2068]/;

/** A value such as `1-2 tablets` or `38.2 °C`. A space between two numbers ends it. */
const LATIN_PHRASE =
  /[\d\p{Script=Latin}](?:[\d\p{Script=Latin}°%µμ₂]|[.,:/+–'’-](?=[\d\p{Script=Latin}])| (?=[\p{Script=Latin}°%µμ])|(?<!\d) (?=\d))*/gu;

/** Normalizes `text`, and splits it at line breaks. */
export const splitIntoParagraphs = (text: string): string[] =>
  text
    .normalize()
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map(paragraph =>
      paragraph
        .replace(/\p{Control}/gu, ' ')
        // An override could make a stored value read as another.
        .replace(/[\u202A-\u202E]|\p{Variation_Selector}/gu, '')
        // The fonts have no astral glyphs, and bidi-js would reverse a surrogate pair.
        .replace(/[\u{10000}-\u{10FFFF}]/gu, '\uFFFD'),
    )
    .map(paragraph =>
      ARABIC_CHARACTER.test(paragraph) ? paragraph.replace(LATIN_PHRASE, isolateText) : paragraph,
    );

/** For text that repeats on every page, where typed line breaks could fill the page. */
export const joinParagraphs = (text: string): string => text.replace(/[^\S\u00A0]+/g, ' ');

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

/** Returns the runs of each line of `paragraph`, from left to right. */
export const reorderLines = (
  paragraph: string,
  lines: TextRange[],
  documentDirection: Direction,
): TextRun[][] => {
  if (!ARABIC_CHARACTER.test(paragraph) && !ISOLATE.test(paragraph)) {
    return lines.map(({start, end}) => splitByScript(paragraph.slice(start, end)));
  }
  const levels = bidi.getEmbeddingLevels(paragraph, documentDirection === 'rtl' ? 'rtl' : 'auto');
  return lines.map(({start, end}) => {
    const visualText = bidi.getReorderedString(paragraph, levels, start, end - 1).slice(start, end);
    return splitByScript(visualText).map(restoreLetterOrder);
  });
};
