import {compact, range} from 'es-toolkit';

import {Refusal} from '../calls/refusal';
import type {Resident} from '../residents/resident';
import {foldText} from '../text/search';
import type {LocalDate} from '../time/localDate';
import {
  type ImportOptions,
  type ImportPreview,
  type ImportProblem,
  type ImportRow,
  MAX_IMPORT_ROWS,
} from './calls';
import {type ColumnFields, type ImportField, NAME_FIELDS, recognizeColumns} from './columns';
import {inferDateOrder, isOrderDependent} from './dateCell';
import {buildExcerpt, getFieldText, type ParsedRow, parseResidentRow} from './residentRow';
import type {Sheet} from './sheet';
import {findResidentTable, type Table} from './table';

type Identity = Pick<Resident, 'fullName' | 'birthDate'>;

type PreviewContext = ImportOptions & {residents: Identity[]; today: LocalDate};

/** Equal for the same birth date and name, whatever the name's case, accents or word order. */
export const buildIdentityKey = ({fullName, birthDate}: Identity): string => {
  const words = compact(foldText(fullName).split(/[\s,.،]+/));
  return [birthDate, ...words.sort()].join(' ');
};

const requireTable = (sheets: Sheet[], sheetName: string | undefined): Table => {
  const table = findResidentTable(sheets.filter(sheet => !sheetName || sheet.name === sheetName));
  if (!table || table.rows.length === 0) {
    throw new Refusal('invalid-argument', 'importEmpty', {field: 'fileBase64'});
  }
  if (table.rows.length > MAX_IMPORT_ROWS) {
    throw new Refusal('invalid-argument', 'importTooManyRows', {field: 'fileBase64'});
  }
  return table;
};

const describeColumns = (
  {headings, rows}: Table,
  columns: ColumnFields,
): ImportPreview['columns'] => {
  const columnCount = headings.length || Math.max(...rows.map(row => row.cells.length));
  return range(columnCount).map(index => ({
    heading: buildExcerpt(headings[index] ?? ''),
    example: buildExcerpt(rows.find(row => row.cells[index])?.cells[index] ?? ''),
    field: columns[index] ?? null,
  }));
};

const listMissingFields = (columns: ColumnFields): ImportField[] =>
  compact([
    !NAME_FIELDS.some(field => columns.includes(field)) && 'fullName',
    !columns.includes('birthDate') && 'birthDate',
  ] as const);

const buildFileProblem = (field: ImportField, reason: string, value = ''): ImportProblem => ({
  rowNumber: null,
  fullName: '',
  field,
  value,
  reason,
});

const markDuplicates = (parsedRows: ParsedRow[], residents: Identity[]): ImportRow[] => {
  const statusByKey = new Map<string, ImportRow['status']>(
    residents.map(resident => [buildIdentityKey(resident), 'existing']),
  );
  return parsedRows.flatMap(({rowNumber, profile}) => {
    if (!profile) {
      return [];
    }
    const key = buildIdentityKey(profile);
    const status = statusByKey.get(key) ?? 'new';
    if (status === 'new') {
      statusByKey.set(key, 'repeated');
    }
    return [{...profile, rowNumber, status}];
  });
};

/** Works out what an import would save. Throws a Refusal if no sheet has an importable table. */
export const buildImportPreview = (sheets: Sheet[], context: PreviewContext): ImportPreview => {
  const table = requireTable(sheets, context.sheetName);
  const columns = context.columns ?? recognizeColumns(table.headings);
  const layout = {
    sheetName: table.sheetName,
    sheetNames: compact(sheets.map(sheet => sheet.name)),
    columns: describeColumns(table, columns),
  };

  const missingFields = listMissingFields(columns);
  if (missingFields.length > 0) {
    const problems = missingFields.map(field => buildFileProblem(field, 'missingColumn'));
    return {...layout, rows: [], problems, ambiguousDate: null};
  }

  const dateCells = table.rows.flatMap(row => [
    getFieldText(row, columns, 'birthDate'),
    getFieldText(row, columns, 'admittedAt'),
  ]);
  const inferredOrder = inferDateOrder(dateCells);
  const ambiguousDate = inferredOrder ? null : (dateCells.find(isOrderDependent) ?? null);
  const dateOrder = context.dateOrder ?? inferredOrder;

  const rowContext = {
    columns,
    dateOrder,
    headingCount: table.headings.length,
    today: context.today,
  };
  const parsedRows = table.rows.map(row => parseResidentRow(row, rowContext));
  const problems = parsedRows.flatMap(row => row.problems);
  if (ambiguousDate && !dateOrder) {
    problems.unshift(buildFileProblem('birthDate', 'ambiguousDate', ambiguousDate));
  }
  return {...layout, rows: markDuplicates(parsedRows, context.residents), problems, ambiguousDate};
};
