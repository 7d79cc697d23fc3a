import {z} from 'zod';

import {dateField, timeField} from '../calls/fields';
import {parseNumber} from '../text/numbers';
import {findMeasurementProblem, GLUCOSE_UNITS, type MeasurementInput} from './measurement';
import {type Assessment, CONSCIOUSNESS_LEVELS} from './news2';
import {VITAL_TYPES, type VitalType} from './vitalTypes';

export const OXYGEN_SUPPLIES = ['air', 'oxygen'] as const;

const NUMBER_FIELDS = [...VITAL_TYPES, 'diastolic'] as const;

export type NumberFieldName = (typeof NUMBER_FIELDS)[number];

/** Numbers are held as typed. `bp` is the systolic pressure. */
const fieldsSchema = z.object({
  bp: z.string(),
  diastolic: z.string(),
  pulse: z.string(),
  temp: z.string(),
  spo2: z.string(),
  resp: z.string(),
  glucose: z.string(),
  glucoseUnit: z.enum(GLUCOSE_UNITS).nullable(),
  weight: z.string(),
  oxygenSupply: z.enum(OXYGEN_SUPPLIES).nullable(),
  consciousness: z.enum(CONSCIOUSNESS_LEVELS).nullable(),
  /** While false, the readings are timed at submission and `date` and `time` are ignored. */
  isBackdated: z.boolean(),
  date: dateField,
  time: timeField,
});

export type VitalsFormValues = z.input<typeof fieldsSchema>;

type FieldProblem = {field: keyof VitalsFormValues; message: string};

const isFilled = (text: string): boolean => text.trim() !== '';

const parseMeasurement = (values: VitalsFormValues, type: VitalType): MeasurementInput | null => {
  const value1 = parseNumber(values[type]);
  if (value1 === null) {
    return null;
  }
  if (type === 'bp') {
    return {type, value1, value2: parseNumber(values.diastolic)};
  }
  if (type === 'glucose') {
    return values.glucoseUnit && {type, value1, unit: values.glucoseUnit};
  }
  return {type, value1};
};

/** Returns one measurement for each type that holds a number. */
export const parseMeasurements = (values: VitalsFormValues): MeasurementInput[] =>
  VITAL_TYPES.flatMap(type => parseMeasurement(values, type) ?? []);

/** Returns null if neither oxygen nor consciousness was chosen. */
export const parseAssessment = ({
  oxygenSupply,
  consciousness,
}: VitalsFormValues): Assessment | null => {
  const isOnOxygen = oxygenSupply === null ? null : oxygenSupply === 'oxygen';
  return isOnOxygen === null && consciousness === null ? null : {isOnOxygen, consciousness};
};

const listProblems = (values: VitalsFormValues): FieldProblem[] => {
  const problems: FieldProblem[] = NUMBER_FIELDS.filter(
    field => isFilled(values[field]) && parseNumber(values[field]) === null,
  ).map(field => ({field, message: 'invalidReading'}));

  if (isFilled(values.diastolic) && !isFilled(values.bp)) {
    problems.push({field: 'bp', message: 'required'});
  }
  // 1.1 is a normal glucose in g/L and an emergency in mmol/L, so there is no default unit.
  if (isFilled(values.glucose) && values.glucoseUnit === null) {
    problems.push({field: 'glucoseUnit', message: 'required'});
  }
  for (const measurement of parseMeasurements(values)) {
    const problem = findMeasurementProblem(measurement);
    if (problem) {
      const field = problem.field === 'value2' ? 'diastolic' : measurement.type;
      problems.push({field, message: problem.message});
    }
  }

  if (!parseAssessment(values) && !NUMBER_FIELDS.some(field => isFilled(values[field]))) {
    problems.push({field: 'bp', message: 'noReadings'});
  }
  return problems;
};

export const vitalsFormSchema = fieldsSchema.superRefine((values, context) => {
  for (const {field, message} of listProblems(values)) {
    context.addIssue({code: 'custom', path: [field], message});
  }
});

export const EMPTY_VITALS_FORM: Omit<VitalsFormValues, 'date' | 'time'> = {
  bp: '',
  diastolic: '',
  pulse: '',
  temp: '',
  spo2: '',
  resp: '',
  glucose: '',
  glucoseUnit: null,
  weight: '',
  oxygenSupply: null,
  consciousness: null,
  isBackdated: false,
};
