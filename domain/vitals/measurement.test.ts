import {formatVitalValue} from './formatVital';
import {buildMeasurement, findMeasurementProblem} from './measurement';

test.each([
  ['spo2', 92, 91],
  ['bp', 90, 89],
  ['bp', 160, 161],
  ['pulse', 45, 44],
  ['pulse', 120, 121],
  ['temp', 37.9, 38],
  ['temp', 37.99, 38],
  ['temp', 35.1, 35],
  ['glucose', 3.9, 3.8],
  ['glucose', 16.7, 16.8],
  ['resp', 9, 8],
  ['resp', 24, 25],
])('%s %d is not flagged, and %d is', (type, normalValue, abnormalValue) => {
  expect(buildMeasurement({type, value1: normalValue}).abnormal).toBe(false);
  expect(buildMeasurement({type, value1: abnormalValue}).abnormal).toBe(true);
});

test.each([
  [{type: 'bp', value2: 40}, 'value1', 50, 260],
  [{type: 'bp', value1: 200}, 'value2', 30, 160],
  [{type: 'pulse'}, 'value1', 20, 250],
  [{type: 'temp'}, 'value1', 30, 44],
  [{type: 'spo2'}, 'value1', 50, 100],
  [{type: 'glucose'}, 'value1', 1, 40],
  [{type: 'resp'}, 'value1', 2, 80],
  [{type: 'weight'}, 'value1', 20, 300],
])('%j accepts %s from %d to %d only', (input, field, min, max) => {
  const findInvalidField = value => findMeasurementProblem({...input, [field]: value})?.field;
  expect([min - 0.1, min, max, max + 0.1].map(findInvalidField)).toEqual([
    field,
    undefined,
    undefined,
    field,
  ]);
});

test('glucose 35 mg/dL is 1.9 mmol/L and flagged', () => {
  expect(buildMeasurement({type: 'glucose', value1: 35, unit: 'mg/dL'})).toMatchObject({
    value1: 1.9,
    abnormal: true,
  });
});

test('a unit is matched in any letter case', () => {
  expect(buildMeasurement({type: 'glucose', value1: 110, unit: 'mg/dl'}).value1).toBe(6.1);
});

test.each([
  {type: 'weight', value1: 150, unit: 'lb'},
  {type: 'pulse', value1: 72, unit: 'mg/dL'},
])('$type in $unit is refused', input => {
  expect(findMeasurementProblem(input)).toEqual({field: 'unit', message: 'unsupportedUnit'});
});

test.each([
  [{type: 'bp', value1: 120, value2: 80}, 'ar', '120/80 mmHg'],
  [{type: 'temp', value1: 38}, 'en', '38.0 °C'],
  [{type: 'temp', value1: 37.95}, 'fr', '37,95 °C'],
])('%j in %s is shown as %s', (input, language, expectedText) => {
  expect(formatVitalValue(buildMeasurement(input), language)).toBe(expectedText);
});
