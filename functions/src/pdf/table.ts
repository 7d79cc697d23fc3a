import {sumBy} from 'es-toolkit';

import type {Alignment, Span} from './canvas';
import {joinParagraphs} from './paragraphs';
import type {PdfWriter} from './pdfWriter';
import {COLORS, FONT_SIZES, TINTS} from './theme';
import {getLineHeight, type TextLine, type TextStyle} from './typesetter';

const CELL_PADDINGS = {
  list: {horizontal: 5, vertical: 1.5},
  spacious: {horizontal: 6, vertical: 4},
  grid: {horizontal: 5, vertical: 3.5},
};

/** A row of up to this many lines moves to the next page whole. A longer one is split. */
const MAX_UNSPLIT_LINE_COUNT = 8;

/** `weight` is the column's share of the page width. */
export type Column = {heading: string; weight: number; align?: Alignment};

export type CellText = string | (TextStyle & {text: string; fill?: string});

/** One text, or several below each other. */
export type Cell = CellText | CellText[];

/** Consecutive rows with the same `group` are listed under it as a caption. */
export type Row = {cells: Cell[]; group?: string};

export type Table = {
  columns: Column[];
  rows: Row[];
  /** `grid` outlines every cell, so that it can be filled in by hand. */
  variant?: keyof typeof CELL_PADDINGS;
};

type CellLayout = Span & {lines: TextLine[]; align?: Alignment; fill?: string};

const countLines = (cells: CellLayout[]): number =>
  Math.max(...cells.map(cell => cell.lines.length), 1);

class TableWriter {
  private readonly pdf: PdfWriter;
  private readonly columns: (Column & Span)[];
  private readonly padding: {horizontal: number; vertical: number};
  private readonly fontSize: number;
  private readonly isGrid: boolean;

  constructor(pdf: PdfWriter, {columns, variant = 'list'}: Table) {
    const unitWidth = pdf.width / sumBy(columns, column => column.weight);
    this.pdf = pdf;
    this.columns = columns.map((column, index) => ({
      ...column,
      start: unitWidth * sumBy(columns.slice(0, index), previous => previous.weight),
      width: unitWidth * column.weight,
    }));
    this.padding = CELL_PADDINGS[variant];
    this.fontSize = variant === 'spacious' ? FONT_SIZES.body : FONT_SIZES.table;
    this.isGrid = variant === 'grid';
  }

  drawRows(rows: Row[]): void {
    const headings = this.layOutRow(
      this.columns.map(({heading}) => ({text: heading, isBold: true, fill: TINTS.violet})),
    );

    rows.forEach((row, index) => {
      const getCaptions = () => (row.group === undefined ? [] : [this.layOutCaption(row.group)]);
      let leadingRows = [
        ...(index === 0 ? [headings] : []),
        ...(row.group === rows[index - 1]?.group ? [] : getCaptions()),
      ];
      let cells: CellLayout[] | null = this.layOutRow(row.cells);
      while ((cells = this.drawWhatFits(leadingRows, cells))) {
        this.pdf.addPage();
        leadingRows = [headings, ...getCaptions()];
      }
    });
  }

  /** Returns the part of `cells` that is left for the next page, or null. */
  private drawWhatFits(leadingRows: CellLayout[][], cells: CellLayout[]): CellLayout[] | null {
    const freeHeight = this.pdf.remainingHeight - sumBy(leadingRows, row => this.getHeight(row));
    const freeLineCount = Math.floor(
      (freeHeight - 2 * this.padding.vertical) / getLineHeight(this.fontSize),
    );
    const lineCount = countLines(cells);
    if (freeLineCount < Math.min(lineCount, MAX_UNSPLIT_LINE_COUNT)) {
      return cells;
    }

    leadingRows.forEach(row => this.drawRow(row));
    if (lineCount <= freeLineCount) {
      this.pdf.document.drawBatch(() => this.drawRow(cells));
      return null;
    }
    this.drawRow(cells.map(cell => ({...cell, lines: cell.lines.slice(0, freeLineCount)})));
    return cells.map(cell => ({...cell, lines: cell.lines.slice(freeLineCount)}));
  }

  private drawRow(cells: CellLayout[]): void {
    const {pdf, padding} = this;
    const {top} = pdf;
    const height = this.getHeight(cells);
    for (const {start, width, lines, align, fill} of cells) {
      if (fill) {
        pdf.fillBox({start, width, top, height}, fill);
      }
      pdf.drawLines(lines, {
        start: start + padding.horizontal,
        width: width - 2 * padding.horizontal,
        top: top + padding.vertical,
        align,
      });
    }
    if (this.isGrid) {
      cells.forEach(({start, width}) => pdf.strokeBox({start, width, top, height}, COLORS.outline));
    } else {
      pdf.drawRule(top + height);
    }
    pdf.top += height;
  }

  private getHeight(cells: CellLayout[]): number {
    return countLines(cells) * getLineHeight(this.fontSize) + 2 * this.padding.vertical;
  }

  private layOutRow(cells: Cell[]): CellLayout[] {
    return this.columns.map((column, index) => this.layOutCell(cells[index] ?? '', column));
  }

  private layOutCaption(text: string): CellLayout[] {
    const span = {start: 0, width: this.pdf.width};
    return [this.layOutCell({text: joinParagraphs(text), isBold: true, fill: COLORS.page}, span)];
  }

  private layOutCell(cell: Cell, {start, width, align}: Span & {align?: Alignment}): CellLayout {
    const texts = (Array.isArray(cell) ? cell : [cell]).map(text =>
      typeof text === 'string' ? {text} : text,
    );
    // Centred text may use the padding, so that initials fit a day's narrow column.
    const textWidth = align === 'center' ? width : width - 2 * this.padding.horizontal;
    const lines = texts
      .filter(({text}) => text !== '')
      .flatMap(({text, color, isBold, isStruck}) =>
        this.pdf.typesetter.layOutText(text, textWidth, {
          size: this.fontSize,
          color,
          isBold,
          isStruck,
        }),
      );
    return {start, width, align, lines, fill: texts[0]?.fill};
  }
}

/** Wraps every cell, and repeats the headings and the group's caption on each page. */
export const addTable = (pdf: PdfWriter, table: Table): void => {
  new TableWriter(pdf, table).drawRows(table.rows);
  pdf.addGap();
};
