import fc from 'fast-check';

import {MONDAY, parseParisTime, TIMEZONE} from '../../test/support/time';
import {getChartPeriod, listValueTicks} from './chartScale';
import {NORMAL_BANDS} from './normalBands';
import {ACCEPTED_RANGES, VITAL_TYPES} from './vitalTypes';

test('7 days run from the start of last Tuesday to the end of Monday', () => {
  expect(getChartPeriod(MONDAY, 7, TIMEZONE)).toMatchObject({
    from: parseParisTime('2027-01-05 00:00'),
    to: parseParisTime('2027-01-12 00:00'),
  });
});

test.each(VITAL_TYPES)(
  'the %s axis encloses any accepted values and the band in 2 to 7 ticks',
  type => {
    const acceptedValues = fc.array(fc.integer(ACCEPTED_RANGES[type]), {minLength: 1});
    fc.assert(
      fc.property(acceptedValues, values => {
        const ticks = listValueTicks(type, values);
        const plottedValues = [...values, ...Object.values(NORMAL_BANDS[type] ?? {})];
        expect(ticks[0]).toBeLessThanOrEqual(Math.min(...plottedValues));
        expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...plottedValues));
        expect(ticks.length).toBeGreaterThanOrEqual(2);
        expect(ticks.length).toBeLessThanOrEqual(7);
      }),
      {seed: 1},
    );
  },
);
