import {getTextDirection} from './textDirection';

test.each([
  ['كيف حال أمي؟', 'rtl'],
  ['16:00 موعد الزيارة with Amina', 'rtl'],
  ['Élise a dit مرحبا', 'ltr'],
  ['🌷 10:30', null],
])('the direction of "%s" is %s', (text, expected) => {
  expect(getTextDirection(text)).toBe(expected);
});
