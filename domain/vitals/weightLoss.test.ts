import {MONDAY, parseParisTime, TIMEZONE} from '../../test/support/time';
import {addDays} from '../time/localDate';
import {findWeightLoss} from './weightLoss';

const findLoss = (currentKg, kgByDaysAgo) =>
  findWeightLoss(
    {value1: currentKg, takenAt: parseParisTime('18:00')},
    Object.entries(kgByDaysAgo).map(([daysAgo, value1]) => ({
      value1,
      takenAt: parseParisTime(`${addDays(MONDAY, -daysAgo)} 08:00`),
    })),
    TIMEZONE,
  );

test('76.6 kg after 78.0 at 30 days and 87.1 at 180 days meets 10% in 180 days only', () => {
  expect(findLoss(76.6, {30: 78, 180: 87.1})).toEqual({
    windowDays: 180,
    percent: 12.1,
    fromKg: 87.1,
    toKg: 76.6,
  });
});

test.each([
  [76, {30: 80}, 30],
  [72, {180: 80}, 180],
])('%d kg after %j exactly meets the threshold of %d days', (currentKg, history, windowDays) => {
  expect(findLoss(currentKg, history)).toMatchObject({windowDays});
});

test.each([
  [76.1, {30: 80}],
  [76, {31: 80}],
  [72, {181: 80}],
  [80, {10: 70}],
  [80, {}],
])('%d kg after %j is no weight loss', (currentKg, history) => {
  expect(findLoss(currentKg, history)).toBeNull();
});

test('the highest weight of the window is the baseline', () => {
  expect(findLoss(76, {28: 77, 14: 80, 7: 78})).toMatchObject({fromKg: 80});
});
