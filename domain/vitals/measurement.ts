import {round} from 'es-toolkit';

import {isAbnormal} from './normalBands';
import type {Measurement} from './vitalReading';
import {
  ACCEPTED_RANGES,
  DIASTOLIC_RANGE,
  isInRange,
  VITAL_UNITS,
  type VitalType,
} from './vitalTypes';

export const GLUCOSE_UNITS = ['mmol/L', 'mg/dL', 'g/L'] as const;

export type GlucoseUnit = (typeof GLUCOSE_UNITS)[number];

/** The equivalent of 1 mmol/L, from glucose's molar mass of 180.16 g/mol. */
const GLUCOSE_FACTORS: Record<GlucoseUnit, number> = {'mmol/L': 1, 'mg/dL': 18.016, 'g/L': 0.18016};

export type MeasurementInput = {
  type: VitalType;
  value1: number;
  value2?: number | null;
  unit?: string;
};

export type MeasurementProblem = {field: 'value1' | 'value2' | 'unit'; message: string};

const isSameUnit = (first: string, second: string): boolean =>
  first.toLowerCase() === second.toLowerCase();

const findGlucoseUnit = ({type, unit = ''}: MeasurementInput): GlucoseUnit | undefined =>
  type === 'glucose' ? GLUCOSE_UNITS.find(candidate => isSameUnit(candidate, unit)) : undefined;

/** Other spellings of the stored unit. */
const UNIT_ALIASES: Partial<Record<VitalType, string>> = {
  pulse: 'bpm',
  temp: 'C',
  resp: 'breaths/min',
};

const hasSupportedUnit = (input: MeasurementInput): boolean => {
  const {type, unit = VITAL_UNITS[type]} = input;
  const spellings = [VITAL_UNITS[type], UNIT_ALIASES[type], findGlucoseUnit(input)];
  return spellings.some(spelling => spelling !== undefined && isSameUnit(spelling, unit));
};

/** Converts `input` to its type's stored unit and sets the abnormal flag. */
export const buildMeasurement = (input: MeasurementInput): Measurement => {
  const {type} = input;
  const glucoseUnit = findGlucoseUnit(input);
  const isConverted = glucoseUnit !== undefined && glucoseUnit !== VITAL_UNITS.glucose;
  const value1 = isConverted ? round(input.value1 / GLUCOSE_FACTORS[glucoseUnit], 1) : input.value1;
  return {
    type,
    value1,
    value2: input.value2 ?? null,
    unit: VITAL_UNITS[type],
    enteredAs: isConverted ? {value: input.value1, unit: glucoseUnit} : null,
    abnormal: isAbnormal(type, value1),
  };
};

const findPressureProblem = (
  systolic: number,
  diastolic: number | null,
): MeasurementProblem | null => {
  if (diastolic === null) {
    return {field: 'value2', message: 'required'};
  }
  if (diastolic >= systolic) {
    return {field: 'value1', message: 'swappedPressure'};
  }
  return isInRange(diastolic, DIASTOLIC_RANGE) ? null : {field: 'value2', message: 'outOfRange'};
};

/** The one check of a reading's values, for the form and the server. */
export const findMeasurementProblem = (input: MeasurementInput): MeasurementProblem | null => {
  if (!hasSupportedUnit(input)) {
    return {field: 'unit', message: 'unsupportedUnit'};
  }
  const {type, value1, value2} = buildMeasurement(input);
  if (!isInRange(value1, ACCEPTED_RANGES[type])) {
    return {field: 'value1', message: type === 'glucose' ? 'glucoseOutOfRange' : 'outOfRange'};
  }
  if (type === 'bp') {
    return findPressureProblem(value1, value2);
  }
  return value2 === null ? null : {field: 'value2', message: 'invalid'};
};
