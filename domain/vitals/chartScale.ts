import {range} from 'es-toolkit';

import {addDays, type LocalDate} from '../time/localDate';
import {getInstant, getStartOfDay} from '../time/zone';
import {NORMAL_BANDS} from './normalBands';
import type {VitalType} from './vitalTypes';

export const CHART_DAY_COUNTS = [7, 30, 90] as const;

const MAX_VALUE_INTERVAL_COUNT = 5;
const LARGEST_VALUE_STEP = 100;
const VALUE_STEPS = [1, 2, 4, 5, 10, 20, 40, LARGEST_VALUE_STEP];

/** Keeps points and their labels off the chart's edge, as a share of the range of values. */
const VALUE_MARGIN_RATIO = 0.1;
const MIN_VALUE_MARGIN = 0.5;
const MAX_SATURATION = 100;

/** Whole local days that end with `lastDate`. `to` is exclusive. */
export type ChartPeriod = {from: Date; to: Date; lastDate: LocalDate; dayCount: number};

export const getChartPeriod = (
  lastDate: LocalDate,
  dayCount: number,
  timezone: string,
): ChartPeriod => ({
  from: getStartOfDay(addDays(lastDate, 1 - dayCount), timezone),
  to: getStartOfDay(addDays(lastDate, 1), timezone),
  lastDate,
  dayCount,
});

/** Returns the noons of at most `maxCount` evenly spaced days, ending on the period's last day. */
export const listTimeTicks = (
  {lastDate, dayCount}: ChartPeriod,
  maxCount: number,
  timezone: string,
): Date[] =>
  range(0, dayCount, Math.ceil(dayCount / maxCount))
    .reverse()
    .map(daysAgo => getInstant(addDays(lastDate, -daysAgo), '12:00', timezone));

/** Returns round, ascending values that enclose `values` and the normal band. */
export const listValueTicks = (type: VitalType, values: number[]): number[] => {
  const band = NORMAL_BANDS[type];
  const bandLimits = band ? [band.min, band.max] : [];
  const spread = Math.max(...values, ...bandLimits) - Math.min(...values, ...bandLimits);
  const margin = Math.max(spread * VALUE_MARGIN_RATIO, MIN_VALUE_MARGIN);

  const lowest = Math.max(0, Math.min(Math.min(...values) - margin, ...bandLimits));
  const highest =
    type === 'spo2' ? MAX_SATURATION : Math.max(Math.max(...values) + margin, ...bandLimits);
  const step =
    VALUE_STEPS.find(candidate => candidate * MAX_VALUE_INTERVAL_COUNT >= highest - lowest) ??
    LARGEST_VALUE_STEP;
  return range(Math.floor(lowest / step), Math.ceil(highest / step) + 1).map(index => index * step);
};
