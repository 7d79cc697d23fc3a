import {buildMeasurement} from './measurement';
import {EMPTY_VITALS_FORM, parseMeasurements, vitalsFormSchema} from './vitalsForm';

const buildValues = fields => ({
  ...EMPTY_VITALS_FORM,
  date: '2027-01-11',
  time: '08:00',
  ...fields,
});

const getErrors = fields => {
  const issues = vitalsFormSchema.safeParse(buildValues(fields)).error?.issues ?? [];
  return Object.fromEntries(issues.reverse().map(issue => [issue.path[0], issue.message]));
};

test.each(['38,5', '٣٨٫٥', '۳۸٫۵', ' 38.5 '])('temperature %j is 38.5 and flagged', temp => {
  expect(getErrors({temp})).toEqual({});
  expect(parseMeasurements(buildValues({temp})).map(buildMeasurement)).toMatchObject([
    {type: 'temp', value1: 38.5, abnormal: true},
  ]);
});

test.each(['38,5x', '6,5,1'])('temperature %j is refused at its field', temp => {
  expect(getErrors({temp, pulse: '72'})).toEqual({temp: 'invalidReading'});
});

test('an empty form is refused at its first field', () => {
  expect(getErrors({temp: '  '})).toEqual({bp: 'noReadings'});
});

test('blood pressure 80/120 is refused as swapped', () => {
  expect(getErrors({bp: '80', diastolic: '120'})).toEqual({bp: 'swappedPressure'});
});

test.each([
  [{bp: '120'}, {diastolic: 'required'}],
  [{diastolic: '80'}, {bp: 'required'}],
])('half a blood pressure, %j, is refused at the other half', (fields, expectedErrors) => {
  expect(getErrors(fields)).toEqual(expectedErrors);
});

test('glucose without a unit is refused', () => {
  expect(getErrors({glucose: '1,10'})).toEqual({glucoseUnit: 'required'});
});

test('glucose 1,10 g/L is 6.1 mmol/L', () => {
  const [input] = parseMeasurements(buildValues({glucose: '1,10', glucoseUnit: 'g/L'}));
  expect(buildMeasurement(input)).toMatchObject({
    value1: 6.1,
    unit: 'mmol/L',
    enteredAs: {value: 1.1, unit: 'g/L'},
    abnormal: false,
  });
});

test('new confusion can be recorded without any number', () => {
  expect(getErrors({consciousness: 'confused'})).toEqual({});
});
