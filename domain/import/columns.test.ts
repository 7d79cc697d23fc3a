import {assignColumn, recognizeColumns} from './columns';

test.each([
  [' DATE OF BIRTH |Resident’s name|Room #', ['birthDate', 'fullName', 'room']],
  ['full_name|birthDate|admittedAt', ['fullName', 'birthDate', 'admittedAt']],
  ['Surname|Name|D.O.B. (dd/mm/yyyy)', ['lastName', 'firstName', 'birthDate']],
  ['Nom|Prénom|Né(e) le|N° de chambre', ['lastName', 'firstName', 'birthDate', 'room']],
  ['Nom et prénom|Étage|Antécédents|Date d’entrée', ['fullName', 'unit', 'history', 'admittedAt']],
  ['الاسم الكامل|تاريخ الازدياد|رقم الغرفة', ['fullName', 'birthDate', 'room']],
  ['الإسم|اسم العائلة|ملاحظات الطوارئ', ['firstName', 'lastName', 'emergencyNotes']],
  ['الاسم واللقب|الحساسية', ['fullName', 'allergies']],
  ['Drug allergies|Food allergies', ['allergies', 'allergies']],
  ['Name|Name (next of kin)', ['fullName', null]],
  ['Resident #|Lieu de naissance|GP name|', [null, null, null, null]],
])('recognizes %s', (headings, expected) => {
  expect(recognizeColumns(headings.split('|'))).toEqual(expected);
});

test('assigning a single-column field removes it from its previous column', () => {
  expect(assignColumn(['birthDate', null], 1, 'birthDate')).toEqual([null, 'birthDate']);
});

test('allergies can be assigned to a second column', () => {
  expect(assignColumn(['allergies', null], 1, 'allergies')).toEqual(['allergies', 'allergies']);
});
