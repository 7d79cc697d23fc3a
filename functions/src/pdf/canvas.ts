import type {BatchingDocument} from './batchingDocument';
import {type Direction, joinParagraphs} from './paragraphs';
import {COLORS} from './theme';
import {getTextHeight, type TextLine, type TextStyle, Typesetter} from './typesetter';

export const PAGE_MARGIN = 36;

const RULE_THICKNESS = 0.5;

export type Alignment = 'start' | 'center' | 'end';

/** `start` is measured from the margin at which lines begin: the right one in Arabic. */
export type Span = {start: number; width: number};

export type Box = Span & {top: number; height: number};

export type TextArea = Span & {top: number; align?: Alignment};

/** Draws on the current page, in coordinates that mirror for a right-to-left document. */
export class Canvas {
  readonly typesetter: Typesetter;

  constructor(
    readonly document: BatchingDocument,
    private readonly direction: Direction,
  ) {
    this.typesetter = new Typesetter(document, direction);
  }

  /** The width between the margins. */
  get width(): number {
    return this.document.page.width - 2 * PAGE_MARGIN;
  }

  /** Returns the page coordinate of the span's left edge. */
  getLeft({start, width}: Span): number {
    return PAGE_MARGIN + (this.direction === 'rtl' ? this.width - start - width : start);
  }

  fillBox(box: Box, color: string | PDFKit.PDFGradient): void {
    this.document.rect(this.getLeft(box), box.top, box.width, box.height).fill(color);
  }

  fillRoundedBox(box: Box, color: string, radius: number): void {
    this.document
      .roundedRect(this.getLeft(box), box.top, box.width, box.height, radius)
      .fill(color);
  }

  /** Draws a rule from margin to margin that ends at `bottom`. */
  drawRule(bottom: number, color: string = COLORS.track): void {
    const top = bottom - RULE_THICKNESS;
    this.fillBox({start: 0, width: this.width, top, height: RULE_THICKNESS}, color);
  }

  strokeBox(box: Box, color: string): void {
    this.document
      .rect(this.getLeft(box), box.top, box.width, box.height)
      .lineWidth(RULE_THICKNESS)
      .stroke(color);
  }

  drawLines(lines: TextLine[], {start, width, top, align = 'start'}: TextArea): void {
    let lineTop = top;
    for (const line of lines) {
      const freeWidth = width - line.width;
      const indent = {start: 0, center: freeWidth / 2, end: freeWidth}[align];
      const left = this.getLeft({start: start + indent, width: line.width});
      this.typesetter.drawLine(line, left, lineTop);
      lineTop += line.height;
    }
  }

  /** Wraps `text` within `area` as one paragraph, without page breaks. Returns its height. */
  drawText(text: string, area: TextArea, style?: TextStyle): number {
    const lines = this.typesetter.layOutText(joinParagraphs(text), area.width, style);
    this.drawLines(lines, area);
    return getTextHeight(lines);
  }
}
