import {createI18n} from './createI18n';

test('a number in a French text has a decimal comma', () => {
  expect(createI18n('fr').t('stock:balanceAfter', {balance: 27.5})).toBe('solde 27,5');
});

test('a value in an Arabic text is isolated', () => {
  expect(createI18n('ar').t('stock:balanceAfter', {balance: 27.5})).toContain('\u206627.5\u2069');
});

test('an Arabic value in an English text is isolated', () => {
  expect(createI18n('en').t('stock:witness.by', {name: 'ليلى'})).toBe('Witness: \u2067ليلى\u2069');
});

test('a placeholder or a reference inside a value stays text', () => {
  const name = '{{name}} $t(common:back) <b>';
  expect(createI18n('en').t('stock:witness.by', {name})).toBe(`Witness: ${name}`);
});
