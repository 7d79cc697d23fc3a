import {getPeriod} from './period';

test('a daily report for 31 October in Paris covers 25 hours', () => {
  expect(getPeriod('day', '2027-10-31', 'Europe/Paris')).toMatchObject({
    from: new Date('2027-10-30T22:00Z'),
    to: new Date('2027-10-31T23:00Z'),
  });
});

test('a daily report for 28 March in Beirut, which has no midnight, starts at 01:00', () => {
  expect(getPeriod('day', '2027-03-28', 'Asia/Beirut')).toMatchObject({
    from: new Date('2027-03-27T22:00Z'),
    to: new Date('2027-03-28T21:00Z'),
  });
});

test.each([
  ['day', '2027-01-11', '2027-01-11'],
  ['week', '2026-12-28', '2027-01-03'],
  ['month', '2028-02-01', '2028-02-29'],
  ['month', '2027-01-15', '2027-02-14'],
])('a %s from %s ends on %s', (length, firstDate, lastDate) => {
  expect(getPeriod(length, firstDate, 'Europe/Paris').lastDate).toBe(lastDate);
});
