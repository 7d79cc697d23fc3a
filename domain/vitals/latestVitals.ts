import {compact, pick} from 'es-toolkit';

import type {Measurement, VitalReading} from './vitalReading';
import {VITAL_TYPES, type VitalType} from './vitalTypes';

export type LatestVital = Measurement & Pick<VitalReading, 'id' | 'takenAt'>;

/** The newest unstruck reading of each type that has one. */
export type LatestVitals = Partial<Record<VitalType, LatestVital>>;

/** Adds `reading`, unless its type already has one that was taken later. */
export const addLatestVital = (latestVitals: LatestVitals, reading: LatestVital): LatestVitals => {
  const current = latestVitals[reading.type];
  if (current && current.takenAt > reading.takenAt) {
    return latestVitals;
  }
  const latest = pick(reading, [
    'id',
    'type',
    'value1',
    'value2',
    'unit',
    'enteredAs',
    'abnormal',
    'takenAt',
  ]);
  return {...latestVitals, [reading.type]: latest};
};

/** Lists the readings in display order, without types that this version does not know. */
export const listLatestVitals = (latestVitals: LatestVitals): LatestVital[] =>
  compact(VITAL_TYPES.map(type => latestVitals[type]));
