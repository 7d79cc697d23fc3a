import {INGREDIENTS} from './ingredients';
import {
  conflictsWithAllergy,
  identifySubstance,
  listUnknownSubstances,
  suggestDrugNames,
} from './lookup';

test.each([
  ['Co-amoxiclav 625', 'penicillins (rash)'],
  ['AMOXICILLINE', 'حساسية من البنسلين'],
  ['Amoxicillin', 'سلفا وبنسلين'],
  ['Ibuprofen', 'بنسلين وأسبرين'],
  ['باراسيتامول وكودايين', 'Codeine'],
  ['Ceftriaxone', 'Penicillin'],
  ['Ibuprofène', 'Aspirin'],
  ['Naproxen', 'NSAIDs'],
  ['Co-codamol', 'codéine'],
  ['Bactrim', 'sulfamides'],
  ['Zolbrexa forte', 'zolbrexa'],
])('%s conflicts with the allergy %s', (drug, allergy) => {
  expect(conflictsWithAllergy(drug, allergy)).toBe(true);
});

test.each([
  ['Amlodipine', 'Penicillin'],
  ['Nystatin', 'statins'],
  ['Morphine sulfate', 'sulfa'],
  ['', 'Penicillin'],
])('%j does not conflict with the allergy %s', (drug, allergy) => {
  expect(conflictsWithAllergy(drug, allergy)).toBe(false);
});

test('every Arabic name is recognized with "and" attached', () => {
  const unrecognized = INGREDIENTS.filter(
    ({key, names}) => !identifySubstance(`و${names[2]}`).ingredientKeys.includes(key),
  );
  expect(unrecognized).toEqual([]);
});

test.each([
  ['Zolbrexa', ['Zolbrexa']],
  ['sulfa and penicilin', ['penicilin']],
  ['Paracétamol + codiene', ['codiene']],
  ['سلفا وبنسلين', []],
  ['Penicillin (rash and swelling)', []],
  ['Zolbrexa (amoxicillin)', []],
  ['sulfa or penicilin', ['penicilin']],
  ['Sulfa/penicilin', ['penicilin']],
  ['Penicillin: nausea and vomiting', []],
  ['حساسية من وارفارين', []],
  ['Morphine 10 mg/ml', []],
  ['Fentanyl 25 mcg/h', []],
  ['Amoxicillin 250 mg/5 ml', []],
])('the unknown substances of %j are %j', (text, expected) => {
  expect(listUnknownSubstances(text)).toEqual(expected);
});

test('suggests names in the reader’s language', () => {
  expect(suggestDrugNames('amox', 'fr')).toEqual(['Amoxicilline']);
});
