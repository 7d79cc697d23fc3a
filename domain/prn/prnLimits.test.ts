import {parseParisTime} from '../../test/support/time';
import {getPrnStatus} from './prnLimits';

const LIMITS = {minIntervalHours: 4, maxPerDay: 4};

const buildEntries = times => times.map(time => ({at: parseParisTime(time), retractedAt: null}));

test('a dose at 23:30 blocks the next until 03:30', () => {
  const status = getPrnStatus(LIMITS, buildEntries(['23:30']), parseParisTime('2027-01-12 02:00'));
  expect(status.block).toEqual({
    limit: 'interval',
    nextAllowedAt: parseParisTime('2027-01-12 03:30'),
  });
});

test('the maximum counts a rolling 24 hours, not the calendar day', () => {
  const status = getPrnStatus(
    LIMITS,
    buildEntries(['10:00', '14:00', '18:00', '22:00']),
    parseParisTime('2027-01-12 02:30'),
  );
  expect(status).toMatchObject({
    countIn24Hours: 4,
    block: {limit: 'maximum', nextAllowedAt: parseParisTime('2027-01-12 10:00')},
  });
});
