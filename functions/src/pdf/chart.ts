import {chunk} from 'es-toolkit';

import type {Span} from './canvas';
import type {PdfWriter} from './pdfWriter';
import {COLORS, FONT_SIZES, TINTS} from './theme';

const CHARTS_PER_ROW = 2;
const CHART_GAP = 16;
const CHART_HEIGHT = 104;
const PLOT_INSETS = {left: 26, right: 8, top: 20, bottom: 14};
const SERIES_COLORS = [COLORS.blue, COLORS.violet];
const LABEL_STYLE = {size: FONT_SIZES.small, color: 'muted'} as const;

/** `position` runs from 0 at the left of the time axis to 1 at its right. */
export type ChartPoint = {position: number; value: number; isHighlighted: boolean};

export type Chart = {
  title: string;
  series: ChartPoint[][];
  band: {min: number; max: number} | null;
  /** Round values that enclose the series and the band. */
  valueTicks: number[];
  timeTicks: {position: number; label: string}[];
  formatValue: (value: number) => string;
};

type Plot = {getX: (position: number) => number; getY: (value: number) => number};

/** `anchor` is the share of the label's width that lies left of `x`. */
const drawLabel = (pdf: PdfWriter, text: string, x: number, y: number, anchor: number): void => {
  for (const line of pdf.typesetter.layOutText(text, pdf.width, LABEL_STYLE)) {
    pdf.typesetter.drawLine(line, x - line.width * anchor, y - line.height / 2);
  }
};

const drawAxes = (pdf: PdfWriter, chart: Chart, ticks: number[], {getX, getY}: Plot): void => {
  const {document} = pdf;
  const width = getX(1) - getX(0);
  const bottom = getY(Math.min(...ticks));
  if (chart.band) {
    const {min, max} = chart.band;
    document.rect(getX(0), getY(max), width, getY(min) - getY(max)).fill(TINTS.green);
  }
  for (const value of ticks) {
    document.rect(getX(0), getY(value), width, 0.2).fill(COLORS.outline);
    drawLabel(pdf, chart.formatValue(value), getX(0) - 4, getY(value), 1);
  }
  for (const {position, label} of chart.timeTicks) {
    document.rect(getX(position), bottom, 0.4, 3).fill(COLORS.outline);
    drawLabel(pdf, label, getX(position), bottom + 9, 0.5);
  }
};

const drawSeries = (pdf: PdfWriter, points: ChartPoint[], color: string, plot: Plot): void => {
  const {document} = pdf;
  const marks = points.map(({position, value, isHighlighted}) => ({
    x: plot.getX(position),
    y: plot.getY(value),
    isHighlighted,
  }));
  marks.forEach(({x, y}, index) => (index === 0 ? document.moveTo(x, y) : document.lineTo(x, y)));
  document.lineWidth(1).lineJoin('round').stroke(color);

  for (const {x, y, isHighlighted} of marks) {
    if (isHighlighted) {
      // A triangle, so that the point also stands out in black and white.
      document.polygon([x, y - 4], [x + 3.8, y + 2.8], [x - 3.8, y + 2.8]).fill(COLORS.red);
    } else {
      document.circle(x, y, 1.5).fill(color);
    }
  }
};

/** The plot uses page coordinates, so time runs left to right in every language. */
const drawChart = (pdf: PdfWriter, chart: Chart, span: Span): void => {
  const ticks = chart.valueTicks;
  const [minValue, maxValue] = [Math.min(...ticks), Math.max(...ticks)];
  const left = pdf.getLeft(span) + PLOT_INSETS.left;
  const top = pdf.top + PLOT_INSETS.top;
  const width = span.width - PLOT_INSETS.left - PLOT_INSETS.right;
  const height = CHART_HEIGHT - PLOT_INSETS.top - PLOT_INSETS.bottom;
  const plot: Plot = {
    getX: position => left + position * width,
    getY: value => top + (height * (maxValue - value)) / (maxValue - minValue),
  };

  pdf.drawText(chart.title, {...span, top: pdf.top}, {size: FONT_SIZES.table, isBold: true});
  drawAxes(pdf, chart, ticks, plot);
  chart.series.forEach((points, index) =>
    drawSeries(pdf, points, SERIES_COLORS[index] ?? COLORS.ink, plot),
  );
};

export const addCharts = (pdf: PdfWriter, charts: Chart[]): void => {
  const width = (pdf.width + CHART_GAP) / CHARTS_PER_ROW - CHART_GAP;
  for (const row of chunk(charts, CHARTS_PER_ROW)) {
    pdf.reserveHeight(CHART_HEIGHT);
    row.forEach((chart, index) =>
      drawChart(pdf, chart, {start: index * (width + CHART_GAP), width}),
    );
    pdf.top += CHART_HEIGHT;
    pdf.addGap();
  }
};
