import {buildPrescription, FACILITY_TIMES} from '../../../../test/support/doseFixtures';
import {parseParisTime} from '../../../../test/support/time';
import {isPlanned} from './chartLines';

test.each([
  ['2027-01-11', false],
  ['2027-01-18', true],
])('after a first dose on Sunday, a Monday order has a box on %s: %s', (date, expected) => {
  const now = parseParisTime('2027-01-10 15:00');
  const order = buildPrescription({drug: 'Methotrexate', weekdays: [1], firstDoseAt: now});

  expect(isPlanned({order, time: '08:00'}, date, {facility: FACILITY_TIMES, now})).toBe(expected);
});
