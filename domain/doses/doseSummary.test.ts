import {MONDAY, parseParisTime} from '../../test/support/time';
import {MINUTE_MS} from '../time/duration';
import {countFacilityDoses, listDosesInState, listSlotsWithState} from './doseSummary';

const encodeGroup = (time, round, letters) =>
  `${parseParisTime(time).getTime() / MINUTE_MS}:${round}:${letters}`;

const SUMMARIES = [
  {
    days: {
      [MONDAY]: `${encodeGroup('08:00', 'morning', 'GMg')} ${encodeGroup('20:00', 'evening', 'D')}`,
    },
  },
  {days: {[MONDAY]: encodeGroup('14:00', 'afternoon', 'DR')}},
];

test.each([
  ['due', '15:00', ['afternoon', 'evening']],
  ['late', '15:00', []],
  ['late', '16:05', ['afternoon']],
  ['missed', '18:05', ['morning', 'afternoon']],
])('lists the rounds with a %s dose at %s', (state, time, expected) => {
  expect(listSlotsWithState(SUMMARIES, MONDAY, state, parseParisTime(time))).toEqual(expected);
});

test('a group that two residents share counts twice', () => {
  expect(countFacilityDoses([...SUMMARIES, SUMMARIES[0]], MONDAY, parseParisTime('16:05'))).toEqual(
    {
      given: 4,
      onTime: 2,
      missed: 2,
      due: 2,
      late: 1,
      refused: 1,
      held: 0,
      total: 10,
    },
  );
});

test('lists only the doses in one state, also from a mixed group', () => {
  expect(listDosesInState(SUMMARIES[1].days, MONDAY, 'refused')).toMatchObject([
    {round: 'afternoon', state: 'refused', scheduledAt: parseParisTime('14:00')},
  ]);
});
