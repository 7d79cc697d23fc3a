import {maxBy, round} from 'es-toolkit';

import {countDaysBetween} from '../time/localDate';
import {getLocalDate} from '../time/zone';
import type {VitalReading} from './vitalReading';

export const LONGEST_WEIGHT_WINDOW_DAYS = 180;

const THRESHOLDS = [
  {windowDays: 30, minPercent: 5},
  {windowDays: LONGEST_WEIGHT_WINDOW_DAYS, minPercent: 10},
];

/** Removes floating-point error, so that a loss of exactly 5% meets its threshold. */
const PERCENT_PRECISION = 6;

type Weight = Pick<VitalReading, 'value1' | 'takenAt'>;

export type WeightLoss = {windowDays: number; percent: number; fromKg: number; toKg: number};

/**
 * Compares `current` with the highest earlier weight of each window, counted in local days.
 * Returns the shortest window whose threshold is met.
 */
export const findWeightLoss = (
  current: Weight,
  weights: Weight[],
  timezone: string,
): WeightLoss | null => {
  const currentDate = getLocalDate(current.takenAt, timezone);
  const earlierWeights = weights.filter(weight => weight.takenAt < current.takenAt);
  const getAgeInDays = (weight: Weight): number =>
    countDaysBetween(getLocalDate(weight.takenAt, timezone), currentDate);

  for (const {windowDays, minPercent} of THRESHOLDS) {
    const windowWeights = earlierWeights.filter(weight => getAgeInDays(weight) <= windowDays);
    const fromKg = maxBy(windowWeights, weight => weight.value1)?.value1 ?? current.value1;
    const percent = round((1 - current.value1 / fromKg) * 100, PERCENT_PRECISION);
    if (percent >= minPercent) {
      return {windowDays, percent: round(percent, 1), fromKg, toKg: current.value1};
    }
  }
  return null;
};
