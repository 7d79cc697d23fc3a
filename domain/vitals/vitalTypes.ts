export const VITAL_TYPES = ['bp', 'pulse', 'temp', 'spo2', 'resp', 'glucose', 'weight'] as const;

export type VitalType = (typeof VITAL_TYPES)[number];

/** Both bounds are inclusive. */
export type ValueRange = {min: number; max: number};

/** The unit in which each type is stored. */
export const VITAL_UNITS = {
  bp: 'mmHg',
  pulse: '/min',
  temp: '°C',
  spo2: '%',
  resp: '/min',
  glucose: 'mmol/L',
  weight: 'kg',
} as const satisfies Record<VitalType, string>;

/** Limits of `value1`, in the stored unit. */
export const ACCEPTED_RANGES: Record<VitalType, ValueRange> = {
  bp: {min: 50, max: 260},
  pulse: {min: 20, max: 250},
  temp: {min: 30, max: 44},
  spo2: {min: 50, max: 100},
  resp: {min: 2, max: 80},
  glucose: {min: 1, max: 40},
  weight: {min: 20, max: 300},
};

export const DIASTOLIC_RANGE: ValueRange = {min: 30, max: 160};

export const isInRange = (value: number, {min, max}: ValueRange): boolean =>
  value >= min && value <= max;
