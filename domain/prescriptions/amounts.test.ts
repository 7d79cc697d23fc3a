import {listAmountReadings, normalizeAmount} from './amounts';

test.each([
  ['.5 mg', '0.5 mg'],
  ['1.0 mg', '1 mg'],
  ['0,125 mg', '0.125 mg'],
  ['٢٫٥٠ mg', '2.5 mg'],
  [' 2.50 mg/5.0  mL ', '2.5 mg/5 mL'],
  ['100 mg', '100 mg'],
  ['10.0 mg', '10 mg'],
  ['1 000 mg', '1 000 mg'],
  ['1,000 mg', '1,000 mg'],
  ['1,000,000 IU', '1,000,000 IU'],
  ['tab.5 mg', 'tab.5 mg'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeAmount(text)).toBe(expected);
});

test.each([
  ['1,000 mg', ['1000 mg', '1 mg']],
  ['50.000 IU', ['50000 IU', '50 IU']],
  ['1200,000 IU', ['1200000 IU', '1200 IU']],
  ['1,125 mg', ['1125 mg', '1.125 mg']],
  ['0,125 mg', []],
])('lists the readings of %j as %j', (text, expected) => {
  expect(listAmountReadings(text)).toEqual(expected);
});
