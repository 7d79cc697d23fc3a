import {locale} from './locale';

jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock'));

test('lists language codes without their regions, most preferred first', () => {
  expect(locale.listLanguages()).toEqual(['en', 'fr']);
});

test('returns the most preferred currency', () => {
  expect(locale.getCurrency()).toBe('USD');
});
