import {MONDAY, parseParisTime} from '../../test/support/time';
import {MINUTE_MS} from '../time/duration';
import {listSlotsWithState} from './doseSummary';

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
