import {buildDoses, buildPrescription, FACILITY_TIMES} from '../../test/support/doseFixtures';
import {MONDAY, parseParisTime} from '../../test/support/time';
import {addEntries} from '../doses/doseState';
import {summarizeDoses} from '../doses/doseSummary';
import {isCarriedOver, isInRound, listBulkDoses, listRecentRounds, needsReview} from './round';
import {getCellState} from './weekGrid';

const MORNING = {localDate: MONDAY, slot: 'morning'};

describe('Monday’s 23:00 dose at 00:20 on Tuesday', () => {
  const [monday, tuesday] = buildDoses(buildPrescription({slots: [], customTimes: ['23:00']}));
  const now = parseParisTime('2027-01-12 00:20');

  test('is still on the round', () => {
    expect(listRecentRounds(now, FACILITY_TIMES).some(round => isInRound(monday, round))).toBe(
      true,
    );
    expect(isCarriedOver(monday, now, FACILITY_TIMES)).toBe(true);
  });

  test('counts for Monday once given, and leaves Tuesday due', () => {
    const days = summarizeDoses([
      addEntries(monday, [{id: 'entry', state: 'given', at: now}]),
      tuesday,
    ]);
    const states = [MONDAY, '2027-01-12'].map(localDate =>
      getCellState(days, {localDate, slot: 'evening'}, now),
    );
    expect(states).toEqual(['given', 'due']);
  });
});

describe('"Give the remaining"', () => {
  test('leaves out the missed morning dose of the same medicine', () => {
    const [morning, afternoon] = buildDoses(buildPrescription({slots: ['morning', 'afternoon']}));
    expect(
      listBulkDoses(
        [morning, afternoon],
        {localDate: MONDAY, slot: 'afternoon'},
        parseParisTime('14:00'),
      ),
    ).toEqual([afternoon]);
  });

  test('covers a late dose', () => {
    const doses = buildDoses(buildPrescription());
    expect(listBulkDoses(doses, MORNING, parseParisTime('10:30'))).toEqual([doses[0]]);
  });

  test.each([
    ['an early dose', {slots: [], customTimes: ['10:00']}],
    ['a changed dose', {orderedAt: parseParisTime('00:00')}],
    ['a warned dose', {warnings: [{kind: 'weeklyOnly'}]}],
    ['a controlled dose', {unitsPerDose: 1}],
    ['two doses of one order', {customTimes: ['06:00']}],
  ])('never covers %s', (_description, overrides) => {
    expect(
      listBulkDoses(buildDoses(buildPrescription(overrides)), MORNING, parseParisTime('08:00')),
    ).toEqual([]);
  });
});

test('a week cell shows its most urgent state', () => {
  const [dose] = buildDoses(buildPrescription());
  const days = summarizeDoses([dose, {...dose, state: 'held'}]);
  expect(getCellState(days, MORNING, parseParisTime('10:30'))).toBe('late');
});

test.each([
  ['edited', false],
  ['superseded', true],
  ['stopped', true],
])('a dose marked %s needs its sheet: %s', (orderChange, expected) => {
  expect(needsReview({warnings: [], orderChange})).toBe(expected);
});
