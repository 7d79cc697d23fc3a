import {NORMAL_BANDS} from '../vitals/normalBands';
import type {Measurement} from '../vitals/vitalReading';

/** Which way a flagged reading is off. Null for an unflagged one, which need not be a good one. */
export const getVitalDeviation = ({
  type,
  value1,
  abnormal,
}: Pick<Measurement, 'type' | 'value1' | 'abnormal'>): 'high' | 'low' | null => {
  const band = NORMAL_BANDS[type];
  if (!abnormal || !band) {
    return null;
  }
  return value1 > band.max ? 'high' : 'low';
};
