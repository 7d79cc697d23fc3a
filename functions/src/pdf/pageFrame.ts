import {type Canvas, PAGE_MARGIN} from './canvas';
import {joinParagraphs} from './paragraphs';
import {COLORS, FONT_SIZES, TINTS, type Tone} from './theme';
import {getTextHeight, type TextStyle} from './typesetter';

export const FOOTER_HEIGHT = 48;

const HEADER_TOP = 26;
const END_COLUMN_WIDTH = 180;
const COLUMN_GAP = 12;
const BANNER_PADDING = {horizontal: 10, vertical: 4};

export type Banner = {text: string; tone: Tone};

/** What every page of a section shows at its top. */
export type PageHeader = {
  homeName: string;
  appName: string;
  title: string;
  /** The resident. */
  subject: string;
  subjectDetails?: string;
  period: string;
  zone: string;
  banner?: Banner;
};

type StyledText = [text: string, style: TextStyle];

/** Draws one text at the start of a row and one at its end. Returns the row's bottom. */
const drawPair = (canvas: Canvas, top: number, first: StyledText, second: StyledText): number => {
  const endStart = canvas.width - END_COLUMN_WIDTH;
  const startArea = {start: 0, width: endStart - COLUMN_GAP, top};
  const endArea = {start: endStart, width: END_COLUMN_WIDTH, top, align: 'end'} as const;
  const heights = [
    canvas.drawText(first[0], startArea, first[1]),
    canvas.drawText(second[0], endArea, second[1]),
  ];
  return top + Math.max(...heights);
};

const drawBrandRule = (canvas: Canvas, top: number): number => {
  const height = 2;
  const gradient = canvas.document
    .linearGradient(PAGE_MARGIN, top, PAGE_MARGIN + canvas.width, top)
    .stop(0, COLORS.violet)
    .stop(0.5, COLORS.blue)
    .stop(1, COLORS.violet);
  canvas.fillBox({start: 0, width: canvas.width, top, height}, gradient);
  return top + height;
};

/** Draws a short text on a tinted band. Returns the band's bottom. */
export const drawBanner = (canvas: Canvas, top: number, {text, tone}: Banner): number => {
  const {horizontal, vertical} = BANNER_PADDING;
  const area = {start: horizontal, width: canvas.width - 2 * horizontal, top: top + vertical};
  const lines = canvas.typesetter.layOutText(joinParagraphs(text), area.width, {
    color: tone,
    isBold: true,
  });
  const height = getTextHeight(lines) + 2 * vertical;
  canvas.fillRoundedBox({start: 0, width: canvas.width, top, height}, TINTS[tone], horizontal);
  canvas.drawLines(lines, area);
  return top + height;
};

/** Returns the header's bottom. */
export const drawHeader = (canvas: Canvas, header: PageHeader): number => {
  const titleTop = drawPair(
    canvas,
    HEADER_TOP,
    [header.homeName, {color: 'muted', isBold: true}],
    [header.appName, {color: 'violet', isBold: true}],
  );
  const titleArea = {start: 0, width: canvas.width, top: titleTop};
  const titleHeight = canvas.drawText(header.title, titleArea, {
    size: FONT_SIZES.title,
    isBold: true,
  });
  const detailsTop = drawPair(
    canvas,
    titleTop + titleHeight,
    [header.subject, {size: FONT_SIZES.name, isBold: true}],
    [header.period, {size: FONT_SIZES.name}],
  );
  const detailsBottom = drawPair(
    canvas,
    detailsTop,
    [header.subjectDetails ?? '', {color: 'muted'}],
    [header.zone, {color: 'muted'}],
  );
  const ruleBottom = drawBrandRule(canvas, detailsBottom + 5);
  return header.banner ? drawBanner(canvas, ruleBottom + 6, header.banner) : ruleBottom;
};

export const drawFooter = (canvas: Canvas, note: string, pageLabel: string): void => {
  const style = {size: FONT_SIZES.small, color: 'muted'} as const;
  const top = canvas.document.page.height - FOOTER_HEIGHT + 10;
  drawPair(canvas, top, [note, style], [pageLabel, style]);
};
