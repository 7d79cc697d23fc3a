import {assignInitials} from './initials';

const listInitials = names =>
  assignInitials(names.map((memberName, index) => ({memberId: `id${index}`, memberName}))).map(
    member => member.initials,
  );

test.each([
  ['Amina Diallo', 'AD'],
  ['Dr Samir Khoury', 'SK'],
  ['élodie de la Tour', 'ÉT'],
  ['د. سمير الخوري', 'س.خ'],
])('%s signs as %s', (name, expected) => {
  expect(listInitials([name])).toEqual([expected]);
});

test('members with the same initials are numbered', () => {
  expect(listInitials(['Amina Diallo', 'André Dupont'])).toEqual(['AD1', 'AD2']);
});

test('a single initial is numbered, so that it cannot be read as a reason code', () => {
  expect(listInitials(['Rania'])).toEqual(['R1']);
});
