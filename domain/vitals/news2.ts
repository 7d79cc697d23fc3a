// National Early Warning Score 2, Royal College of Physicians, 2017.
import {sum} from 'es-toolkit';

import type {Spo2Scale} from '../residents/resident';
import type {Measurement} from './vitalReading';

export const CONSCIOUSNESS_LEVELS = ['alert', 'confused', 'voice', 'pain', 'unresponsive'] as const;

export type Consciousness = (typeof CONSCIOUSNESS_LEVELS)[number];

export const NEWS2_PARTS = [
  'resp',
  'spo2',
  'oxygen',
  'bp',
  'pulse',
  'consciousness',
  'temp',
] as const;

export type News2Part = (typeof NEWS2_PARTS)[number];

/** In rising order of urgency: 3 points in one part, a total of 5 or 6, a total of 7 or more. */
export type News2Trigger = 'single' | 'urgent' | 'emergency';

/** The two parts of a set that are observed instead of measured. */
export type Assessment = {isOnOxygen: boolean | null; consciousness: Consciousness | null};

export type News2Observations = Assessment & {
  readings: readonly Pick<Measurement, 'type' | 'value1'>[];
  spo2Scale: Spo2Scale;
};

export type News2Result = {
  /** Null for a part that was not observed. */
  points: Record<News2Part, number | null>;
  /** Null unless every part was observed. */
  total: number | null;
  trigger: News2Trigger | null;
};

type Bands = readonly (readonly [maxValue: number, points: number])[];

const MAX_PART_POINTS = 3;
const OXYGEN_POINTS = 2;
const URGENT_TOTAL = 5;
const EMERGENCY_TOTAL = 7;

// prettier-ignore
const BANDS = {
  resp: [[8, 3], [11, 1], [20, 0], [24, 2], [Infinity, 3]],
  spo2Scale1: [[91, 3], [93, 2], [95, 1], [Infinity, 0]],
  spo2Scale2OnAir: [[83, 3], [85, 2], [87, 1], [Infinity, 0]],
  spo2Scale2OnOxygen: [[83, 3], [85, 2], [87, 1], [92, 0], [94, 1], [96, 2], [Infinity, 3]],
  bp: [[90, 3], [100, 2], [110, 1], [219, 0], [Infinity, 3]],
  pulse: [[40, 3], [50, 1], [90, 0], [110, 1], [130, 2], [Infinity, 3]],
  temp: [[35, 3], [36, 1], [38, 0], [39, 1], [Infinity, 2]],
} satisfies Record<string, Bands>;

const getSpo2Bands = ({spo2Scale, isOnOxygen}: News2Observations): Bands => {
  if (spo2Scale === 1) {
    return BANDS.spo2Scale1;
  }
  return isOnOxygen ? BANDS.spo2Scale2OnOxygen : BANDS.spo2Scale2OnAir;
};

/** A missing part can only add points, so an incomplete set can already reach a trigger. */
const findTrigger = (observedPoints: number[]): News2Trigger | null => {
  if (sum(observedPoints) >= EMERGENCY_TOTAL) {
    return 'emergency';
  }
  if (sum(observedPoints) >= URGENT_TOTAL) {
    return 'urgent';
  }
  return observedPoints.includes(MAX_PART_POINTS) ? 'single' : null;
};

export const isNews2Part = (name: string): name is News2Part =>
  NEWS2_PARTS.some(part => part === name);

export const calculateNews2 = (observations: News2Observations): News2Result => {
  const {readings, isOnOxygen, consciousness} = observations;

  const scoreReading = (type: Measurement['type'], bands: Bands): number | null => {
    const reading = readings.find(candidate => candidate.type === type);
    const band = reading && bands.find(([maxValue]) => reading.value1 <= maxValue);
    return band ? band[1] : null;
  };
  const oxygenPoints = isOnOxygen ? OXYGEN_POINTS : 0;
  const consciousnessPoints = consciousness === 'alert' ? 0 : MAX_PART_POINTS;

  const points = {
    resp: scoreReading('resp', BANDS.resp),
    spo2: scoreReading('spo2', getSpo2Bands(observations)),
    oxygen: isOnOxygen === null ? null : oxygenPoints,
    bp: scoreReading('bp', BANDS.bp),
    pulse: scoreReading('pulse', BANDS.pulse),
    consciousness: consciousness === null ? null : consciousnessPoints,
    temp: scoreReading('temp', BANDS.temp),
  };
  const observedPoints = Object.values(points).filter(value => value !== null);
  const isComplete = observedPoints.length === NEWS2_PARTS.length;
  return {
    points,
    total: isComplete ? sum(observedPoints) : null,
    trigger: findTrigger(observedPoints),
  };
};
