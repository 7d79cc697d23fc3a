import {getLocalTime, listTimezones} from './zone';
import zoneData from './zoneData.json';

let fullMoment;
jest.isolateModules(() => {
  fullMoment = jest.requireActual('moment-timezone');
});

test('the bundled zone data is that of the installed version (update it with "npm run zones")', () => {
  expect(zoneData.version).toBe(fullMoment.tz.dataVersion);
});

test.each(['2020-07-01', '2027-01-11', '2027-07-01', '2199-07-01'])(
  'every zone has the same local time as in the full data on %s',
  date => {
    const instant = new Date(`${date}T12:00:00Z`);
    const timezones = fullMoment.tz.names();

    expect(timezones.map(timezone => getLocalTime(instant, timezone))).toEqual(
      timezones.map(timezone => fullMoment.tz(instant, timezone).format('HH:mm')),
    );
  },
);

test('the list of zones holds those of each country', () => {
  expect(listTimezones()).toEqual(expect.arrayContaining(['Africa/Casablanca', 'Europe/Paris']));
});
