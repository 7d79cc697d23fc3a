import {isGarbledName, isGarbledText} from './garbledText';

test.each(['Úáí', 'ãÑíã äÕÑ', '??? ??', 'HÃ©lÃ¨ne', 'Bena•ssa', 'Lef\uFFFDvre'])(
  'the name %s is garbled',
  name => {
    expect(isGarbledName(name)).toBe(true);
  },
);

test.each([
  'Zoé D’Arc (née Cœur)',
  'Ayşe Üçüncü',
  'Đỗ Thị Ánh',
  'مُحَمَّد بن عيسى',
  'Иван Петров',
  '李明',
])('the name %s is not garbled', name => {
  expect(isGarbledName(name)).toBe(false);
});

test('symbols and question marks in free text are not garbled', () => {
  expect(isGarbledText('• Fièvre à 39 °C cet été ??? ½ comprimé')).toBe(false);
});
