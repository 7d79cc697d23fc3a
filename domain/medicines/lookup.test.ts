import {conflictsWithAllergy, isKnownSubstance, suggestDrugNames} from './lookup';

test.each([
  ['Co-amoxiclav 625', 'penicillins (rash)'],
  ['AMOXICILLINE', 'حساسية من البنسلين'],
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

test('a name outside the table is reported as unknown', () => {
  expect(isKnownSubstance('Zolbrexa')).toBe(false);
});

test('suggests names in the reader’s language', () => {
  expect(suggestDrugNames('amox', 'fr')).toEqual(['Amoxicilline']);
});
