import {parseParisTime, TIMEZONE} from '../../../test/support/time';
import {buildThreadItems} from './threadItems';

const buildMessage = (id, time) => ({id, createdAt: parseParisTime(time)});

test("a day mark starts at the facility's midnight", () => {
  const newestFirst = [
    buildMessage('third', '2027-01-12 00:20'),
    buildMessage('second', '23:50'),
    buildMessage('first', '09:00'),
  ];
  expect(buildThreadItems(newestFirst, [], TIMEZONE).map(({id}) => id)).toEqual([
    '2027-01-11',
    'first',
    'second',
    '2027-01-12',
    'third',
  ]);
});

test('a queued message that has arrived is listed once, as sent', () => {
  const unsent = [{clientId: 'first'}, {clientId: 'second'}];
  const items = buildThreadItems([buildMessage('first', '09:00')], unsent, TIMEZONE);
  expect(items.map(({type}) => type)).toEqual(['day', 'sent', 'unsent']);
});
