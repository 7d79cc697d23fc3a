export const MAX_COLUMN_COUNT = 256;

/** `rowNumber` counts from 1 and includes empty rows, as a spreadsheet does. */
export type SheetRow = {rowNumber: number; cells: string[]; hasQuoteError?: boolean};

/** The non-empty rows of a worksheet or a CSV file. A CSV file has an empty `name`. */
export type Sheet = {name: string; rows: SheetRow[]};

// Excel's own limit. It exceeds every field's limit, so a truncated cell still fails validation.
const MAX_CELL_LENGTH = 32_767;

const INVISIBLE_CHARACTERS = /[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

// Exporters write ="012" to keep leading zeros in Excel.
const TEXT_FORMULA = /^="(.*)"$/;

const normalizeCell = (text: string): string =>
  text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    .replace(TEXT_FORMULA, '$1')
    .slice(0, MAX_CELL_LENGTH);

export const buildSheetRow = (rowNumber: number, cells: string[]): SheetRow => ({
  rowNumber,
  cells: cells.slice(0, MAX_COLUMN_COUNT).map(normalizeCell),
});

export const countFilledCells = (row: SheetRow): number => row.cells.filter(Boolean).length;
