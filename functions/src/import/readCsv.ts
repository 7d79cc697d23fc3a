import {trimEnd} from 'es-toolkit';
import iconv from 'iconv-lite';
import {detect} from 'jschardet';
import Papa from 'papaparse';

import {Refusal} from '../../../domain/calls/refusal';
import {MAX_IMPORT_ROWS} from '../../../domain/import/calls';
import {
  buildSheetRow,
  countFilledCells,
  type Sheet,
  type SheetRow,
} from '../../../domain/import/sheet';

/** The encodings of Excel's CSV and text formats in the app's three languages. */
const ENCODINGS = ['utf-8', 'utf-16', 'windows-1252', 'windows-1256', 'mac-roman', 'cp850'];

const DELIMITERS = [';', '\t', ',', '|', '؛'];

// Leaves room for titles, headers and empty rows, which do not count toward MAX_IMPORT_ROWS.
const MAX_PARSED_ROWS = 10 * MAX_IMPORT_ROWS;

const parseRows = (text: string, delimiter: string): SheetRow[] => {
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  // Excel can append a million empty rows to a sheet with formatted columns.
  Papa.parse<string[]>(trimEnd(text, [...DELIMITERS, '\n']), {
    delimiter,
    newline: '\n',
    step: ({data, errors}) => {
      rowNumber += 1;
      const row = buildSheetRow(rowNumber, data);
      if (countFilledCells(row) > 0) {
        rows.push({...row, hasQuoteError: errors.length > 0});
      }
      if (rowNumber > MAX_PARSED_ROWS) {
        throw new Refusal('invalid-argument', 'importTooManyRows', {field: 'fileBase64'});
      }
    },
  });
  return rows;
};

/**
 * Returns one candidate sheet per delimiter, and the recognized headings choose among them.
 * Papa Parse's own guess fails when a title precedes the header.
 */
export const readCsv = (bytes: Buffer): Sheet[] => {
  const {encoding} = detect(bytes, {detectEncodings: ENCODINGS});
  const text = iconv.decode(bytes, String(encoding)).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) {
    throw new Error('Expected a text file, found a NUL character');
  }
  return DELIMITERS.map(delimiter => ({name: '', rows: parseRows(text, delimiter)}));
};
