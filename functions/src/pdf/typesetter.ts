import {sumBy} from 'es-toolkit';

import {reorderLines, splitByScript, type TextRun} from './bidiText';
import {getFontPath} from './fonts';
import {type Direction, splitIntoParagraphs} from './paragraphs';
import {type ColorName, COLORS, FONT_SIZES} from './theme';
import {wrapText} from './wrapText';

// As multiples of the font size.
const LINE_HEIGHT = 1.4;
const BASELINE_OFFSET = 1.02;
const STRIKE_OFFSET = 0.72;

const MAX_CACHED_TEXT_LENGTH = 200;

const RUN_OPTIONS = {lineBreak: false, baseline: 'alphabetic'} as const;

export type TextStyle = {size?: number; color?: ColorName; isBold?: boolean; isStruck?: boolean};

/** `x` is measured from the left edge of the line. */
type PositionedRun = {text: string; fontPath: string; x: number};

type LineShape = {runs: PositionedRun[]; width: number; height: number; size: number};

export type TextLine = LineShape & {style: TextStyle};

export const getLineHeight = (fontSize: number): number => fontSize * LINE_HEIGHT;

export const getTextHeight = (lines: TextLine[]): number => sumBy(lines, line => line.height);

/** Wraps, orders and draws text of either direction. pdfkit alone scrambles mixed text. */
export class Typesetter {
  /** A dose log repeats the same few hundred texts thousands of times. */
  private readonly lineCache = new Map<string, TextLine[]>();

  constructor(
    private readonly document: PDFKit.PDFDocument,
    private readonly direction: Direction,
  ) {}

  layOutText(text: string, maxWidth: number, style: TextStyle = {}): TextLine[] {
    const {size = FONT_SIZES.body, isBold = false, color, isStruck} = style;
    const cacheKey = `${size}|${isBold}|${color}|${isStruck}|${maxWidth}|${text}`;
    let lines = this.lineCache.get(cacheKey);
    if (!lines) {
      lines = this.shapeText(text, maxWidth, size, isBold).map(shape => ({style, ...shape}));
      if (text.length <= MAX_CACHED_TEXT_LENGTH) {
        this.lineCache.set(cacheKey, lines);
      }
    }
    return lines;
  }

  drawLine({runs, width, size, style}: TextLine, left: number, top: number): void {
    const {document} = this;
    const color = COLORS[style.color ?? 'ink'];
    document.fillColor(color);
    for (const {text, fontPath, x} of runs) {
      document.font(fontPath, size).text(text, left + x, top + size * BASELINE_OFFSET, RUN_OPTIONS);
    }
    if (style.isStruck) {
      document.rect(left, top + size * STRIKE_OFFSET, width, 0.6).fill(color);
    }
  }

  private shapeText(text: string, maxWidth: number, size: number, isBold: boolean): LineShape[] {
    const measureRun = (run: TextRun): number =>
      this.document.font(getFontPath(run.script, isBold), size).widthOfString(run.text);

    const shapeLine = (lineRuns: TextRun[]): LineShape => {
      const runs: PositionedRun[] = [];
      let width = 0;
      for (const run of lineRuns) {
        // pdfkit draws the space after an Arabic word on its left, so the last word needs one too.
        const padding = run.script === 'arabic' && run.text.includes(' ') ? ' ' : '';
        runs.push({
          text: run.text + padding,
          fontPath: getFontPath(run.script, isBold),
          x: width - measureRun({...run, text: padding}),
        });
        width += measureRun(run);
      }
      return {runs, width, height: getLineHeight(size), size};
    };

    return splitIntoParagraphs(text, this.direction).flatMap(paragraph => {
      const ranges = wrapText(paragraph.text, maxWidth, part =>
        sumBy(splitByScript(part), measureRun),
      );
      return reorderLines(paragraph, ranges).map(shapeLine);
    });
  }
}
