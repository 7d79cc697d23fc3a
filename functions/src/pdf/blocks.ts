import {type Banner, drawBanner} from './pageFrame';
import type {PdfWriter} from './pdfWriter';
import {FONT_SIZES, TINTS, type Tone} from './theme';
import {getTextHeight, type TextStyle} from './typesetter';

/** Keeps a heading on the same page as the first rows under it. */
const HEADING_RESERVED_HEIGHT = 90;
const NOTICE_RESERVED_HEIGHT = 40;
const FIGURE_GAP = 6;
const FIGURE_PADDING = 7;
const FIGURE_RADIUS = 10;

export const addHeading = (
  pdf: PdfWriter,
  text: string,
  reservedHeight = HEADING_RESERVED_HEIGHT,
): void => {
  pdf.reserveHeight(reservedHeight);
  const area = {start: 0, width: pdf.width, top: pdf.top};
  pdf.top += pdf.drawText(text, area, {size: FONT_SIZES.heading, color: 'violet', isBold: true});
  pdf.top += 3;
};

/** Text of any length. It continues on the next page where needed. */
export const addParagraph = (pdf: PdfWriter, text: string, style?: TextStyle): void => {
  for (const line of pdf.typesetter.layOutText(text, pdf.width, style)) {
    pdf.reserveHeight(line.height);
    pdf.drawLines([line], {start: 0, width: pdf.width, top: pdf.top});
    pdf.top += line.height;
  }
  pdf.addGap();
};

/** One or two lines on a tinted band. */
export const addNotice = (pdf: PdfWriter, notice: Banner): void => {
  pdf.reserveHeight(NOTICE_RESERVED_HEIGHT);
  pdf.top = drawBanner(pdf, pdf.top, notice);
  pdf.addGap();
};

export type Figure = {label: string; value: string; tone: Tone};

/** A row of tiles, each with a label above a large value. */
export const addFigures = (pdf: PdfWriter, figures: Figure[]): void => {
  const width = (pdf.width + FIGURE_GAP) / figures.length - FIGURE_GAP;
  const textWidth = width - 2 * FIGURE_PADDING;
  const tiles = figures.map(({label, value, tone}) => ({
    tone,
    lines: [
      ...pdf.typesetter.layOutText(label, textWidth, {size: FONT_SIZES.table, color: tone}),
      ...pdf.typesetter.layOutText(value, textWidth, {size: FONT_SIZES.heading, isBold: true}),
    ],
  }));
  const height = Math.max(...tiles.map(({lines}) => getTextHeight(lines))) + 2 * FIGURE_PADDING;

  pdf.reserveHeight(height);
  tiles.forEach(({tone, lines}, index) => {
    const start = index * (width + FIGURE_GAP);
    pdf.fillRoundedBox({start, width, top: pdf.top, height}, TINTS[tone], FIGURE_RADIUS);
    pdf.drawLines(lines, {start, width, top: pdf.top + FIGURE_PADDING, align: 'center'});
  });
  pdf.top += height;
  pdf.addGap();
};
