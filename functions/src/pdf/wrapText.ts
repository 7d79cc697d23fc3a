import type {TextRange} from './bidiText';

type MeasureText = (text: string) => number;

const findRanges = (text: string, pattern: RegExp, offset = 0): TextRange[] =>
  [...text.matchAll(pattern)].map(({0: match, index}) => ({
    start: offset + index,
    end: offset + index + match.length,
  }));

/** Breaks `paragraph` at spaces, and inside a word only if the word is wider than `maxWidth`. */
export const wrapText = (
  paragraph: string,
  maxWidth: number,
  measureText: MeasureText,
): TextRange[] => {
  if (measureText(paragraph) <= maxWidth) {
    return [{start: 0, end: paragraph.length}];
  }

  const segments = findRanges(paragraph, /[^ ]+/g).flatMap(range => {
    const word = paragraph.slice(range.start, range.end);
    return measureText(word) <= maxWidth ? range : findRanges(word, /.\p{Mark}*/gu, range.start);
  });

  const lines: TextRange[] = [];
  let lineWidth = 0;
  for (const {start, end} of segments) {
    const line = lines.at(-1);
    lineWidth += measureText(paragraph.slice(line?.end ?? start, end));
    if (line && lineWidth <= maxWidth) {
      line.end = end;
    } else {
      lines.push({start, end});
      lineWidth = measureText(paragraph.slice(start, end));
    }
  }
  return lines;
};
