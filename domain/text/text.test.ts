import {isolateText} from './isolate';
import {parseNumber} from './numbers';
import {filterBySearch} from './search';

test.each(['38,5', '٣٨٫٥', '۳۸٫۵', ' 38.5 ', '\u200F38.5'])('parses %j as 38.5', text => {
  expect(parseNumber(text)).toBe(38.5);
});

test.each(['38,5x', '6,5,1', '', '1e3', '3 8'])('does not parse %j as a number', text => {
  expect(parseNumber(text)).toBeNull();
});

test.each([
  ['benaissa', 'Fatima-Zahra Benaïssa'],
  ['BENAISSA fatima zahra', 'Fatima-Zahra Benaïssa'],
  ['فاطمه', 'فاطمة'],
  ['احمد', 'أَحمد'],
  ['benaissa', 'Fatima Ben Aïssa'],
  ['عبدالله', 'محمد عبد الله'],
  ['oconnor', 'Mary O’Connor'],
])('search %j finds %j', (searchText, name) => {
  expect(filterBySearch([name, 'Marcel Dubreuil'], searchText, text => text)).toEqual([name]);
});

test('a search does not join the end of one word to the start of the next', () => {
  expect(filterBySearch(['Fatima Lemaire'], 'ale', text => text)).toEqual([]);
});

test.each(['120/80', '1-2 tablets', '38.2 °C', '500 mg'])('isolates %j left to right', value => {
  expect(isolateText(value)).toBe(`\u2066${value}\u2069`);
});
