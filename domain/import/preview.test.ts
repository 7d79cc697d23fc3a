import {listImportableRows} from './calls';
import {buildImportPreview} from './preview';
import {buildSheetRow} from './sheet';

const HEADER = 'Name;Date of birth;Room';

const buildPreview = (lines, context = {}) => {
  const rows = lines.map((line, index) => buildSheetRow(index + 1, line.split(';')));
  return buildImportPreview([{name: '', rows}], {residents: [], today: '2027-01-11', ...context});
};

describe('dates', () => {
  const AMBIGUOUS_LINES = [HEADER, 'Fatima;01/03/1938', 'Marcel;05/05/1941'];

  test('an ambiguous order blocks every row', () => {
    const preview = buildPreview(AMBIGUOUS_LINES);

    expect(preview.ambiguousDate).toBe('01/03/1938');
    expect(listImportableRows(preview)).toEqual([]);
  });

  test.each([
    ['dmy', '1938-03-01'],
    ['mdy', '1938-01-03'],
  ])('dateOrder %s reads 01/03/1938 as %s', (dateOrder, expected) => {
    const [row] = listImportableRows(buildPreview(AMBIGUOUS_LINES, {dateOrder}));
    expect(row.birthDate).toBe(expected);
  });

  test('one unambiguous date settles the order of the others', () => {
    const preview = buildPreview([...AMBIGUOUS_LINES, 'Odette;03/21/1930']);

    expect(preview.ambiguousDate).toBeNull();
    expect(preview.rows[0].birthDate).toBe('1938-01-03');
  });

  test('a date that contradicts dateOrder is a problem', () => {
    const {problems} = buildPreview([HEADER, 'Fatima;03/21/1938'], {dateOrder: 'dmy'});
    expect(problems).toMatchObject([{rowNumber: 2, reason: 'dateOrderMismatch'}]);
  });

  test.each([
    ['21/03/38', '1938-03-21'],
    ['21/03/26', '1926-03-21'],
  ])('born %s is %s', (cell, expected) => {
    expect(buildPreview([HEADER, `Fatima;${cell}`]).rows[0].birthDate).toBe(expected);
  });

  test('admitted 21/03/26 is 2026', () => {
    const {rows} = buildPreview(['Name;DOB;Admitted', 'Fatima;21/03/38;21/03/26']);
    expect(rows[0].admittedAt).toBe('2026-03-21');
  });
});

describe('problems', () => {
  test.each([
    [';21/03/1938', 'fullName', 'required'],
    [`${'x'.repeat(121)};21/03/1938`, 'fullName', 'tooLong'],
    ['Marcel;', 'birthDate', 'required'],
    ['Marcel;31/02/1938', 'birthDate', 'unreadableDate'],
    ['Marcel;21/03/2038', 'birthDate', 'futureDate'],
    ['Marcel;21/03/1357', 'birthDate', 'outOfRange'],
    ['Dubreuil;Marcel;21/03/1938;14', null, 'extraCells'],
  ])('row "%s" is left out with %s %s', (line, field, reason) => {
    const preview = buildPreview([HEADER, 'Fatima;21/03/1938', line]);

    expect(preview.problems).toMatchObject([{rowNumber: 3, field, reason}]);
    expect(listImportableRows(preview)).toMatchObject([{fullName: 'Fatima'}]);
  });

  test('a missing required column is a problem of the file', () => {
    expect(buildPreview(['Name;Geboren', 'Fatima;21/03/1938']).problems).toMatchObject([
      {rowNumber: null, field: 'birthDate', reason: 'missingColumn'},
    ]);
  });
});

describe('columns', () => {
  test('an unknown column is named and ignored', () => {
    const {columns} = buildPreview(['Name;DOB;Diet', 'Fatima;21/03/1938;Halal']);
    expect(columns[2]).toEqual({heading: 'Diet', example: 'Halal', field: null});
  });

  test('two name columns are joined with the first name first', () => {
    const {rows} = buildPreview(['Nom;Prénom;Née le', 'Benaïssa;Fatima;21/03/1938']);
    expect(rows[0].fullName).toBe('Fatima Benaïssa');
  });

  test('a file without a header keeps its first row', () => {
    const {rows} = buildPreview(['Fatima;21/03/1938', 'Marcel;02/11/1941'], {
      columns: ['fullName', 'birthDate'],
    });
    expect(rows.map(row => row.fullName)).toEqual(['Fatima', 'Marcel']);
  });

  test.each([
    ['012', '012'],
    ['="012"', '012'],
    ['٠١٢', '012'],
    ['12.0', '12'],
    ['1.02', '1.02'],
  ])('room %s is saved as %s', (cell, expected) => {
    expect(buildPreview([HEADER, `Fatima;21/03/1938;${cell}`]).rows[0].room).toBe(expected);
  });
});

describe('duplicates', () => {
  const residents = [{fullName: 'Fatima Benaïssa', birthDate: '1938-03-21'}];

  test('a stored resident matches whatever the case, accents and word order', () => {
    const {rows} = buildPreview([HEADER, 'BENAISSA, Fatima;21/03/1938'], {residents});
    expect(rows[0].status).toBe('existing');
  });

  test('a namesake with another birth date is new', () => {
    const {rows} = buildPreview([HEADER, 'Fatima Benaïssa;22/03/1938'], {residents});
    expect(rows[0].status).toBe('new');
  });

  test('a resident listed twice is new once', () => {
    const {rows} = buildPreview([HEADER, 'Marcel;21/03/1938', 'Marcel;1938-03-21']);
    expect(rows.map(row => row.status)).toEqual(['new', 'repeated']);
  });
});

test.each([
  ['fullName', '??? ???;21/03/1938;'],
  ['allergies', 'Fatima;21/03/1938;ÇáÈäÓáíä'],
])('a row with garbled %s is reported and left out', (field, line) => {
  expect(buildPreview(['Name;DOB;Allergies', line])).toMatchObject({
    rows: [],
    problems: [{rowNumber: 2, field, reason: 'garbledText'}],
  });
});

describe('a person on two rows', () => {
  const buildTwoRows = (first, second) =>
    buildPreview(['Name;DOB;Allergies', `Fatima;21/03/38;${first}`, `Fatima;21/03/38;${second}`]);

  test('is reported and left out if the second row names a further allergy', () => {
    expect(buildTwoRows('Penicillin', 'Codeine')).toMatchObject({
      rows: [],
      problems: [
        {rowNumber: 2, reason: 'conflictingAllergies'},
        {rowNumber: 3, reason: 'conflictingAllergies'},
      ],
    });
  });

  test('is imported once if the first row has every allergy', () => {
    const preview = buildTwoRows('Penicillin, Codeine', 'CODEINE');
    expect(listImportableRows(preview)).toMatchObject([{allergies: ['Penicillin', 'Codeine']}]);
  });
});
