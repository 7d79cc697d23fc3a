import {compact, differenceBy, range} from 'es-toolkit';

import {Refusal} from '../calls/refusal';
import type {LocalDate} from '../time/localDate';
import {type ImportOptions, type ImportPreview, type ImportProblem, MAX_IMPORT_ROWS} from './calls';
import {type ColumnFields, type ImportField, NAME_FIELDS, recognizeColumns} from './columns';
import {inferDateOrder, isOrderDependent} from './dateCell';
import {type Identity, listAllergyConflicts, markDuplicates} from './duplicates';
import {buildExcerpt, getFieldText, parseResidentRow} from './residentRow';
import type {Sheet} from './sheet';
import {findResidentTable, type Table} from './table';

type PreviewContext = ImportOptions & {residents: Identity[]; today: LocalDate};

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
  const markedRows = markDuplicates(parsedRows, context.residents);
  const conflicts = listAllergyConflicts(markedRows);
  const rows = differenceBy(markedRows, conflicts, ({rowNumber}) => rowNumber);

  const problems = [...parsedRows.flatMap(row => row.problems), ...conflicts];
  if (ambiguousDate && !dateOrder) {
    problems.unshift(buildFileProblem('birthDate', 'ambiguousDate', ambiguousDate));
  }
  return {...layout, rows, problems, ambiguousDate};
};
