import {isInRange, type ValueRange, type VitalType} from './vitalTypes';

/** The unflagged values of `value1`, which charts shade. Weight has no band. */
export const NORMAL_BANDS: Record<VitalType, ValueRange | null> = {
  bp: {min: 90, max: 160},
  pulse: {min: 45, max: 120},
  temp: {min: 35.1, max: 37.9},
  spo2: {min: 92, max: 100},
  resp: {min: 9, max: 24},
  glucose: {min: 3.9, max: 16.7},
  weight: null,
};

const HYPOTHERMIA_CELSIUS = 35;
const FEVER_CELSIUS = 38;

export const isAbnormal = (type: VitalType, value1: number): boolean => {
  // Some thermometers show two decimals, so a value can lie between the band and a threshold.
  if (type === 'temp') {
    return value1 <= HYPOTHERMIA_CELSIUS || value1 >= FEVER_CELSIUS;
  }
  const band = NORMAL_BANDS[type];
  return band !== null && !isInRange(value1, band);
};
