import {formatLocalDate} from './formatDate';
import {getInstant, getLocalTime, getStartOfDay} from './zone';

test.each([
  ['before the spring change', '2027-03-27', '08:00', 'Europe/Paris', '2027-03-27T07:00Z'],
  ['after the spring change', '2027-03-28', '08:00', 'Europe/Paris', '2027-03-28T06:00Z'],
  ['that is skipped', '2027-03-28', '02:30', 'Europe/Paris', '2027-03-28T01:30Z'],
  ['that is repeated', '2027-10-31', '02:30', 'Europe/Paris', '2027-10-31T00:30Z'],
  ['in Casablanca', '2027-01-11', '08:00', 'Africa/Casablanca', '2027-01-11T08:00Z'],
])('resolves a local time %s', (_description, date, time, timezone, expected) => {
  expect(getInstant(date, time, timezone)).toEqual(new Date(expected));
});

test('shows Casablanca time from the bundled rules', () => {
  expect(getLocalTime(new Date('2027-01-11T08:00Z'), 'Africa/Casablanca')).toBe('08:00');
});

test('starts a day without a midnight at its first instant', () => {
  expect(getStartOfDay('2027-03-28', 'Asia/Beirut')).toEqual(new Date('2027-03-27T22:00Z'));
});

test.each([
  ['en', '1 Mar 1938'],
  ['fr', '1 mars 1938'],
  ['ar', '1 مارس 1938'],
])('formats a date in %s with Latin digits', (language, expected) => {
  expect(formatLocalDate('1938-03-01', language)).toBe(expected);
});
