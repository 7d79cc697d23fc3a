import {getElapsedMs} from '../../../domain/time/duration';
import type {ChartPeriod} from '../../../domain/vitals/chartScale';

export const PLOT_HEIGHT = 240;

/** Physical sides, because time runs left to right in every language. */
export const PLOT_PADDING = {top: 20, right: 26, bottom: 32, left: 36};

/** Returns the distance of `instant` from the left edge of a plot that is `width` wide. */
export const getPlotX = (instant: Date, {from, to}: ChartPeriod, width: number): number => {
  const innerWidth = width - PLOT_PADDING.left - PLOT_PADDING.right;
  return PLOT_PADDING.left + (getElapsedMs(from, instant) / getElapsedMs(from, to)) * innerWidth;
};
