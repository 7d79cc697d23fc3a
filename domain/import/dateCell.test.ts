import {inferDateOrder, parseDateCell} from './dateCell';

const LATEST_YEAR = 2009;

test.each([
  '1938-03-21',
  '1938/3/21',
  '19380321',
  '1938-03-21 00:00:00',
  '1938-03-21T00:00:00Z',
  '21/03/1938',
  '21.3.1938',
  '21 - 03 - 1938',
  '21/03/38',
  '21-Mar-38',
  '21 mars 1938',
  'lundi 21 mars 1938',
  'March 21st, 1938',
  '٢١/٠٣/١٩٣٨',
  '۲۱/۰۳/۱۹۳۸',
  '21 مارس 1938',
  '٢١ آذار ١٩٣٨',
  '13960',
])('%s is 21 March 1938', cell => {
  expect(parseDateCell(cell, LATEST_YEAR).dmy).toBe('1938-03-21');
});

test.each([
  ['1er févr. 1938', '1938-02-01'],
  ['mar. 5 juil. 1938', '1938-07-05'],
  ['5 تشرين الثاني 1938', '1938-11-05'],
  ['5 غشت 1938', '1938-08-05'],
])('%s is %s under either order', (cell, expected) => {
  expect(parseDateCell(cell, LATEST_YEAR)).toEqual({dmy: expected, mdy: expected});
});

test.each(['', '1938', 'March 1938', '31/02/1938', '29/02/1939', '21/03/938', '5 jui 1938'])(
  '"%s" is not a date',
  cell => {
    expect(parseDateCell(cell, LATEST_YEAR)).toEqual({dmy: null, mdy: null});
  },
);

test.each([
  [['01/02/1938', '21/03/1938'], 'dmy'],
  [['01/02/1938', '03/21/1938'], 'mdy'],
  [['01/02/1938', '1938-03-21'], null],
  [['21/03/1938', '03/21/1938'], null],
])('the order inferred from %j is %s', (cells, expected) => {
  expect(inferDateOrder(cells)).toBe(expected);
});
