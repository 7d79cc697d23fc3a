import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

import {MAX_IMPORT_ROWS} from '../../../domain/import/calls';
import {
  buildSheetRow,
  countFilledCells,
  type Sheet,
  type SheetRow,
} from '../../../domain/import/sheet';
import {Refusal} from '../../../domain/calls/refusal';

const DELIMITERS = [';', '\t', ',', '|', '؛'];

// Leaves room for title rows and repeated headers, which do not count toward MAX_IMPORT_ROWS.
const MAX_PARSED_ROWS = 10 * MAX_IMPORT_ROWS;

const parseRows = (text: string, delimiter: string): SheetRow[] => {
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({data, errors}) => {
      rowNumber += 1;
      const row = buildSheetRow(rowNumber, data);
      if (countFilledCells(row) > 0) {
        rows.push({...row, hasQuoteError: errors.length > 0});
      }
      if (rows.length > MAX_PARSED_ROWS) {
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
  const text = iconv.decode(bytes, String(chardet.detect(bytes))).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) {
    throw new Error('Expected a text file, found a NUL character');
  }
  return DELIMITERS.map(delimiter => ({name: '', rows: parseRows(text, delimiter)}));
};
