import fc from 'fast-check';
import iconv from 'iconv-lite';

import {Refusal} from '../../../domain/calls/refusal';
import {MAX_IMPORT_BYTES, MAX_IMPORT_ROWS} from '../../../domain/import/calls';
import {buildImportPreview} from '../../../domain/import/preview';
import {buildResidentsCsv, buildRowsXml, buildWorkbook} from '../../../test/support/spreadsheets';
import {readSheets} from './readSheets';
import {MAX_UNPACKED_BYTES} from './readWorkbook';

const HEADER = 'Nom;Date de naissance;Chambre';
const FATIMA_LINE = 'Benaïssa Fatima;21/03/1938;012';
const CLEAN_CSV = `${HEADER}\r\n${FATIMA_LINE}\r\n`;
const FATIMA = {fullName: 'Benaïssa Fatima', birthDate: '1938-03-21', room: '012'};
const FATIMA_XML = buildRowsXml([HEADER.split(';'), FATIMA_LINE.split(';')]);

const previewFile = async (content, options = {}) =>
  buildImportPreview(await readSheets(Buffer.from(content), 'residents'), {
    residents: [],
    today: '2027-01-11',
    ...options,
  });

describe('CSV', () => {
  test.each([
    ['commas', CLEAN_CSV.replaceAll(';', ',')],
    ['tabs', CLEAN_CSV.replaceAll(';', '\t')],
    ['a sep= line', `sep=;\r\n${CLEAN_CSV}`],
    ['quoted cells', CLEAN_CSV.replace(/[^;\r\n]+/g, '"$&"')],
    ['padded cells', CLEAN_CSV.replaceAll(';', '\u00A0; ')],
    ['mixed line endings', `Résidents\r${HEADER}\n${FATIMA_LINE}\r\n`],
    ['titles', `Les Cèdres, Lyon, résidents\r\nÉdité le;08/01/2027\r\n\r\n${CLEAN_CSV}`],
    ['a repeated header and a total', `${CLEAN_CSV}${HEADER}\r\nTotal;1;\r\n`],
    ['30,000 trailing empty rows', CLEAN_CSV + ';;\r\n'.repeat(30_000)],
    ['a UTF-8 byte order mark', `\uFEFF${CLEAN_CSV}`],
    ['UTF-16', iconv.encode(CLEAN_CSV, 'utf16le', {addBOM: true})],
    ['Windows-1252', iconv.encode(CLEAN_CSV, 'windows-1252')],
  ])('a file with %s gives the clean result', async (_name, content) => {
    await expect(previewFile(content)).resolves.toMatchObject({rows: [FATIMA], problems: []});
  });

  test.each([
    ['windows-1256', 'الاسم;تاريخ الميلاد', 'فاطمة بن عيسى'],
    ['windows-1256', HEADER, 'فاطمة بن عيسى'],
    ['windows-1256', 'Name;DOB', 'مريم نصر'],
    ['windows-1252', 'Name;DOB', 'Éloïse Ângelo'],
    ['macintosh', HEADER, 'Thérèse Lefèvre'],
  ])('%s under the headings %s keeps the name %s', async (encoding, header, fullName) => {
    const csv = `${header}\r\n${fullName};21/03/1938\r\n`;
    const {rows} = await previewFile(iconv.encode(csv, encoding));
    expect(rows).toMatchObject([{fullName}]);
  });

  test('row numbers include empty rows', async () => {
    const {rows} = await previewFile(`\n${HEADER}\n;;\n${FATIMA_LINE}`);
    expect(rows[0].rowNumber).toBe(4);
  });

  test('an unclosed quote is reported instead of swallowing the following rows', async () => {
    const {problems} = await previewFile(`${HEADER}\nMarcel;21/03/1941;"14\n${FATIMA_LINE}`);
    expect(problems).toMatchObject([{rowNumber: 2, reason: 'unclosedQuote'}]);
  });
});

describe('.xlsx', () => {
  const buildTwoFloors = () =>
    buildWorkbook({
      Notes: buildRowsXml([['Updated monthly']]),
      Ground: FATIMA_XML,
      First: buildRowsXml([HEADER.split(';'), ['Marcel', new Date('1925-11-02'), 14]]),
    });

  test('the first sheet that lists residents is read, and the others are named', async () => {
    await expect(previewFile(buildTwoFloors())).resolves.toMatchObject({
      rows: [FATIMA],
      sheetName: 'Ground',
      sheetNames: ['Notes', 'Ground', 'First'],
    });
  });

  test('date and number cells of the chosen sheet are read', async () => {
    const {rows} = await previewFile(buildTwoFloors(), {sheetName: 'First'});
    expect(rows).toMatchObject([{birthDate: '1925-11-02', room: '14'}]);
  });

  test('a formatted empty cell at the end of the grid is ignored', async () => {
    const file = buildWorkbook({A: `${FATIMA_XML}<row r="1048576"><c r="Z1048576" s="1"/></row>`});
    await expect(previewFile(file)).resolves.toMatchObject({rows: [FATIMA]});
  });
});

describe('limits', () => {
  test('2,000 rows are accepted', async () => {
    const {rows} = await previewFile(buildResidentsCsv(MAX_IMPORT_ROWS));
    expect(rows).toHaveLength(MAX_IMPORT_ROWS);
  });

  test.each([
    ['2,001 rows', 'importTooManyRows', () => buildResidentsCsv(MAX_IMPORT_ROWS + 1)],
    ['a file over 5 MB', 'importTooLarge', () => Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a')],
    ['an empty file', 'importEmpty', () => ''],
    ['a header without rows', 'importEmpty', () => HEADER],
    ['a binary file', 'importUnreadable', () => Buffer.alloc(64).fill('d0cf11e0', 0, 4, 'hex')],
    ['a truncated workbook', 'importUnreadable', () => buildWorkbook({A: ''}).subarray(0, 200)],
    [
      'a workbook that unpacks past the limit',
      'workbookTooLarge',
      () => buildWorkbook({A: ' '.repeat(MAX_UNPACKED_BYTES)}),
    ],
    [
      'a value in the last cell of the grid',
      'workbookTooLarge',
      () => buildWorkbook({A: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'}),
    ],
    [
      'a row number past the grid',
      'workbookTooLarge',
      () => buildWorkbook({A: '<row r="1e12"></row>'}),
    ],
  ])('%s is refused with %s', async (_name, reason, buildContent) => {
    await expect(previewFile(buildContent())).rejects.toMatchObject({reason});
  });

  test('a corrupted file never throws anything but a Refusal', async () => {
    const files = fc.constantFrom(Buffer.from(CLEAN_CSV), buildWorkbook({A: FATIMA_XML}));
    const property = fc.asyncProperty(
      files,
      fc.nat(),
      fc.uint8Array(),
      async (file, offset, noise) => {
        const corrupted = Buffer.from(file);
        Buffer.from(noise).copy(corrupted, offset % file.length);
        return previewFile(corrupted).then(
          () => true,
          error => error instanceof Refusal,
        );
      },
    );
    await fc.assert(property, {seed: 7, numRuns: 200});
  });
});
