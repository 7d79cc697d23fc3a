import {calculateTotal} from './invoice';
import {defineLineAmountsSchema} from './invoiceForm';
import {formatMoney, formatPlainAmount} from './money';

const parseLine = (currency, qty, unitPrice) =>
  defineLineAmountsSchema(currency).safeParse({qty, unitPrice});

test('EUR: 31 × 78,45 and 31 × 6,13 total 262198', () => {
  const lines = [parseLine('EUR', '31', '78,45').data, parseLine('EUR', '31', '6,13').data];
  expect(calculateTotal(lines)).toBe(262198);
});

test.each([
  ['EUR', '0.5', '2.01', 101],
  ['EUR', '0.5', '-2.01', -101],
  ['EUR', '1.005', '1', 101],
  ['TND', '31', '85,505', 2650655],
  ['KWD', '1.5', '12.345', 18518],
  ['XOF', '1.5', '12505', 18758],
  ['EUR', '٣١', '٧٨٫٤٥', 243195],
  ['EUR', ' 1 ', '2 621,98', 262198],
  ['EUR', '1', '1\u202F002\u00A0621,98', 100262198],
])('%s: %s × %s totals %i minor units', (currency, qty, unitPrice, expected) => {
  expect(calculateTotal([parseLine(currency, qty, unitPrice).data])).toBe(expected);
});

test('each line is rounded before the lines are added', () => {
  const line = {qty: 0.5, unitPrice: 201};
  expect(calculateTotal([line, line])).toBe(202);
});

test.each([
  ['XOF', '1', '100,5', 'priceDecimals'],
  ['XOF', '1', '12.000', 'priceDecimals'],
  ['EUR', '1', '1,000', 'priceDecimals'],
  ['EUR', '1', '1,250.50', 'amountFormat'],
  ['EUR', '1', '78 45', 'amountFormat'],
  ['EUR', '1', '78 €', 'amountFormat'],
  ['EUR', '1', '', 'required'],
  ['EUR', '1,000', '5', 'amountFormat'],
  ['EUR', '0.3333', '5', 'quantityDecimals'],
  ['EUR', '0', '5', 'outOfRange'],
])('%s: %s × "%s" is refused as %s', (currency, qty, unitPrice, reason) => {
  expect(parseLine(currency, qty, unitPrice).error.issues[0].message).toBe(reason);
});

test.each([
  [262198, 'EUR', 'fr', '2\u00A0621,98\u00A0€'],
  [262198, 'EUR', 'en', '€2,621.98'],
  [2650655, 'TND', 'ar', 'TND\u00A02,650.655'],
  [18758, 'XOF', 'fr', '18\u00A0758\u00A0F\u00A0CFA'],
  [1500, 'IQD', 'en', 'IQD\u00A01.500'],
])('%i %s in %s is formatted as %s', (minorUnits, currency, language, expected) => {
  expect(formatMoney(minorUnits, currency, language)).toBe(expected);
});

test.each(['EUR', 'TND', 'XOF'])(
  'a %s price is unchanged by opening and saving a draft',
  currency => {
    const text = formatPlainAmount(85000, currency, 'fr');
    expect(parseLine(currency, '1', text).data.unitPrice).toBe(85000);
  },
);
