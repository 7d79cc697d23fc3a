import {buildDoses, buildPrescription} from '../../test/support/doseFixtures';
import {MONDAY, parseParisTime, TIMEZONE} from '../../test/support/time';
import {buildDoseFormSchema} from './doseForm';

describe('Monday’s missed 23:00 dose, entered on Tuesday at 04:00', () => {
  const [dose] = buildDoses(buildPrescription({slots: [], customTimes: ['23:00']}));
  const now = parseParisTime('2027-01-12 04:00');
  const schema = buildDoseFormSchema({dose, isCorrection: false, now, timezone: TIMEZONE});

  const listErrors = (date, time) =>
    schema
      .safeParse({state: 'given', reason: 'recordedLate', date, time})
      .error?.issues.map(issue => issue.message) ?? [];

  test('accepts Tuesday 00:20', () => {
    expect(listErrors('2027-01-12', '00:20')).toEqual([]);
  });

  test('refuses 00:20 with the date left on Monday', () => {
    expect(listErrors(MONDAY, '00:20')).toEqual(['longBeforeDose']);
  });

  test('refuses a time in the future', () => {
    expect(listErrors('2027-01-12', '23:00')).toEqual(['futureTime']);
  });
});
