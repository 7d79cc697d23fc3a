import fc from 'fast-check';

import {
  buildDoses,
  buildPrescription,
  PROPERTY_TEST_OPTIONS,
} from '../../test/support/doseFixtures';
import {parseParisTime} from '../../test/support/time';
import {addMilliseconds, MINUTE_MS, SECOND_MS} from '../time/duration';
import {addEntries} from './doseState';
import {
  addToSummary,
  countDoses,
  listSummarizedDoses,
  removeFromSummary,
  summarizeDoses,
} from './doseSummary';
import {getDisplayState} from './doseTiming';

const DOSES = ['first', 'second'].flatMap(id =>
  buildDoses(buildPrescription({id, slots: ['morning', 'evening']})).slice(0, 4),
);
const [DOSE] = DOSES;

const entriesArbitrary = fc
  .array(
    fc.record({
      state: fc.constantFrom('given', 'refused', 'held', 'due'),
      at: fc.nat(6).map(step => addMilliseconds(DOSE.scheduledAt, step * 40 * MINUTE_MS)),
      memberId: fc.constantFrom('amina', 'claire', null),
      corrects: fc.option(fc.nat(5).map(index => `entry-${index}`)),
    }),
    {maxLength: 8},
  )
  .map(entries => entries.map((entry, index) => ({...entry, id: `entry-${index}`})));

test.each([
  ['10:00', 0, 'due'],
  ['10:00', 1, 'late'],
  ['12:00', 0, 'late'],
  ['12:05', 0, 'missed'],
])('at %s and %i seconds an 08:00 dose shows as %s', (time, seconds, expected) => {
  expect(getDisplayState(DOSE, addMilliseconds(parseParisTime(time), seconds * SECOND_MS))).toBe(
    expected,
  );
});

test('any order or repetition of the same entries gives the same dose', () => {
  const deliveriesArbitrary = entriesArbitrary.chain(entries =>
    fc.tuple(
      fc.constant(entries),
      fc.shuffledSubarray([...entries, ...entries], {minLength: entries.length * 2}),
    ),
  );
  const property = fc.property(deliveriesArbitrary, ([entries, deliveries]) => {
    const delivered = deliveries.reduce((dose, entry) => addEntries(dose, [entry]), DOSE);
    expect(delivered).toEqual(addEntries(DOSE, entries));
  });
  fc.assert(property, PROPERTY_TEST_OPTIONS);
});

test('an incrementally updated summary equals a recount', () => {
  const property = fc.property(
    entriesArbitrary,
    fc.infiniteStream(fc.nat(DOSES.length - 1)),
    (entries, doseIndexes) => {
      const doses = [...DOSES];
      let days = summarizeDoses(doses);
      for (const entry of entries) {
        const index = doseIndexes.next().value;
        const updated = addEntries(doses[index], [entry]);
        days = addToSummary(removeFromSummary(days, doses[index]), updated);
        doses[index] = updated;
      }

      const now = parseParisTime('23:00');
      const summarized = Object.keys(days).flatMap(date => listSummarizedDoses(days, date));
      expect(days).toEqual(summarizeDoses(doses));
      expect(countDoses(summarized, now)).toEqual(countDoses(doses, now));
    },
  );
  fc.assert(property, PROPERTY_TEST_OPTIONS);
});
