import {parseAllergyCell} from './allergyCell';

test.each(['', '-', '?', 'N/A', 'Non renseigné', 'غير معروف'])('"%s" means not asked', cell => {
  expect(parseAllergyCell(cell)).toEqual({allergies: [], allergiesAsked: false});
});

test.each(['None', 'NKDA', 'No known allergies', 'Aucune', 'Pas d’allergie', 'R.A.S.', 'لا يوجد'])(
  '"%s" means none known',
  cell => {
    expect(parseAllergyCell(cell)).toEqual({allergies: [], allergiesAsked: true});
  },
);

test('a list is split and deduplicated', () => {
  expect(parseAllergyCell('Pénicilline, latex\nLatex، الأسبرين')).toEqual({
    allergies: ['Pénicilline', 'latex', 'الأسبرين'],
    allergiesAsked: true,
  });
});

test('"none" in one column does not hide an allergy in another', () => {
  expect(parseAllergyCell('NKDA\nPeanuts').allergies).toEqual(['Peanuts']);
});
