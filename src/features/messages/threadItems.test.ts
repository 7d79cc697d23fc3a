import {parseParisTime, TIMEZONE} from '../../../test/support/time';
import {addCommittedMessages, buildThreadItems} from './threadItems';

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

describe('a committed message', () => {
  const earlier = buildMessage('earlier', '09:00');
  const committed = buildMessage('committed', '09:05');

  test('is listed before the listener has delivered it', () => {
    expect(addCommittedMessages([earlier], [committed])).toEqual([committed, earlier]);
  });

  test("is replaced by the listener's copy", () => {
    const delivered = buildMessage('committed', '09:04');
    expect(addCommittedMessages([delivered], [committed])).toEqual([delivered]);
  });

  test('does not return once it is older than the loaded page', () => {
    const later = buildMessage('later', '15:00');
    expect(addCommittedMessages([later], [committed])).toEqual([later]);
  });
});
