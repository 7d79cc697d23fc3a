import {parseAllergyCells} from './allergyCell';

test.each(['', '-', '?', 'N/A', 'Non renseigné', 'غير معروف'])('"%s" means not asked', cell => {
  expect(parseAllergyCells([cell])).toEqual({allergies: [], allergiesAsked: false});
});

test.each(['None', 'NKDA', 'No known allergies', 'Aucune', 'Pas d’allergie', 'R.A.S.', 'لا يوجد'])(
  '"%s" means none known',
  cell => {
    expect(parseAllergyCells([cell])).toEqual({allergies: [], allergiesAsked: true});
  },
);

test('a list is split and deduplicated', () => {
  expect(parseAllergyCells(['Pénicilline, latex\nLatex، الأسبرين'])).toEqual({
    allergies: ['Pénicilline', 'latex', 'الأسبرين'],
    allergiesAsked: true,
  });
});

test('"none" in one column does not hide an allergy in another', () => {
  expect(parseAllergyCells(['NKDA\nPeanuts']).allergies).toEqual(['Peanuts']);
});

test.each([
  [['unknown', 'None'], false],
  [['', 'None'], false],
  [['NKDA', 'None'], true],
  [['', 'Peanuts'], true],
  [[], false],
])('the allergy columns %j give allergiesAsked %s', (cells, expected) => {
  expect(parseAllergyCells(cells).allergiesAsked).toBe(expected);
});
