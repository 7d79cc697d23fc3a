import {compact, isEqual, maxBy, orderBy} from 'es-toolkit';

import {recognizeColumns} from './columns';
import {isDateCell} from './dateCell';
import {countFilledCells, type Sheet, type SheetRow} from './sheet';

/** The header is searched for in this many leading non-empty rows. */
const HEADER_SEARCH_ROWS = 30;

const TOTAL_LABEL = /^(total\b|المجموع|الإجمالي)/i;

/** The data rows of a sheet. `headings` is empty if the sheet has no header row. */
export type Table = {sheetName: string; headings: string[]; rows: SheetRow[]};

const countRecognized = (headings: string[]): number => compact(recognizeColumns(headings)).length;

const hasSeveralCells = (row: SheetRow): boolean => countFilledCells(row) > 1;

const hasDate = (row: SheetRow): boolean => hasSeveralCells(row) && row.cells.some(isDateCell);

const isTotalRow = (row: SheetRow): boolean =>
  TOTAL_LABEL.test(row.cells.find(Boolean) ?? '') && !hasDate(row);

/** Without a known heading, the first multi-cell row is the header unless it holds a date. */
const findHeaderRow = (rows: SheetRow[]): SheetRow | undefined => {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).filter(hasSeveralCells);
  const best = maxBy(candidates, row => (hasDate(row) ? 0 : countRecognized(row.cells)));
  return best && !hasDate(best) ? best : undefined;
};

const extractTable = ({name, rows}: Sheet): Table => {
  const header = findHeaderRow(rows);
  if (!header) {
    return {sheetName: name, headings: [], rows};
  }
  // A list that was laid out for printing repeats its header on each page.
  const isDataRow = (row: SheetRow): boolean =>
    row.rowNumber > header.rowNumber && !isEqual(row.cells, header.cells) && !isTotalRow(row);
  return {sheetName: name, headings: header.cells, rows: rows.filter(isDataRow)};
};

/** Returns the table that most resembles a list of residents. The first one wins a tie. */
export const findResidentTable = (sheets: Sheet[]): Table | undefined =>
  orderBy(
    sheets.map(extractTable),
    [
      table => countRecognized(table.headings),
      table => Number(table.rows.slice(0, HEADER_SEARCH_ROWS).some(hasDate)),
      table => Number(table.headings.length > 0),
    ],
    ['desc'],
  )[0];
