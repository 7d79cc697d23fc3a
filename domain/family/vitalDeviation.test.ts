import {isAbnormal} from '../vitals/normalBands';
import {getVitalDeviation} from './vitalDeviation';

test.each([
  ['spo2', 91, 'low'],
  ['spo2', 92, null],
  ['bp', 89, 'low'],
  ['bp', 161, 'high'],
  ['temp', 35, 'low'],
  ['temp', 37.95, null],
  ['temp', 38, 'high'],
  ['weight', 300, null],
])('%s %d has deviation %s', (type, value1, expected) => {
  expect(getVitalDeviation({type, value1, abnormal: isAbnormal(type, value1)})).toBe(expected);
});
