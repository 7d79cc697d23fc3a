import {MONDAY, parseParisTime} from '../../test/support/time';
import {summarizeDoses} from '../doses/doseSummary';
import {getOnTimePercent, listDailyPunctuality} from './punctuality';

const NOW = parseParisTime('11:00');

test('the chart covers the 14 days that end today', () => {
  const dates = listDailyPunctuality([], MONDAY, NOW).map(day => day.date);
  expect([dates.length, dates[0], dates.at(-1)]).toEqual([14, '2026-12-29', MONDAY]);
});

test.each([
  ['given', '08:00', '10:00', 1, 1],
  ['given', '08:00', '10:01', 0, 1],
  ['given', '08:00', '06:59', 0, 1],
  ['missed', '06:00', null, 0, 1],
  ['due', '08:00', null, 0, 1],
  ['due', '10:00', null, 0, 0],
  ['refused', '08:00', '08:00', 0, 0],
  ['held', '08:00', '08:00', 0, 0],
])(
  'a %s dose of %s recorded at %s counts as %i on time of %i',
  (state, scheduledTime, recordedTime, onTimeCount, expectedCount) => {
    const dose = {
      state,
      round: 'morning',
      localDate: MONDAY,
      scheduledAt: parseParisTime(scheduledTime),
      recordedAt: recordedTime && parseParisTime(recordedTime),
    };
    const days = listDailyPunctuality([{days: summarizeDoses([dose])}], MONDAY, NOW);
    expect(days.at(-1)).toEqual({date: MONDAY, onTimeCount, expectedCount});
  },
);

test('one late dose in 770 does not round up to 100%', () => {
  expect(getOnTimePercent({onTimeCount: 769, expectedCount: 770})).toBe(99);
});

test('a day without expected doses has no percentage', () => {
  expect(getOnTimePercent({onTimeCount: 0, expectedCount: 0})).toBeNull();
});
