import {sumBy} from 'es-toolkit';
import {Unzip, UnzipInflate, zipSync} from 'fflate';
import readExcelFile from 'read-excel-file/universal';

import {Refusal} from '../../../domain/calls/refusal';
import {buildSheetRow, countFilledCells, type Sheet} from '../../../domain/import/sheet';

export const MAX_UNPACKED_BYTES = 20 * 1024 * 1024;
const MAX_GRID_CELLS = 2_000_000;
const MAX_EXCEL_ROW_NUMBER = 1_048_576;

// Deflate expands at most about 1,000-fold, so one chunk overshoots the limit by 4 MB at most.
const INPUT_CHUNK_BYTES = 4096;

// Captures a row's or cell's column letters, its row number, and a marker if the element is empty.
const CELL_REFERENCE = /\sr\s*=\s*["']([A-Z]*)([^"'<>]*)["'][^<>]*?(\/>|><\/|>|(?=<)|$)/g;
const EMPTY_ELEMENT_ENDINGS = ['/>', '></'];

const buildSizeRefusal = (): Refusal =>
  new Refusal('invalid-argument', 'workbookTooLarge', {field: 'fileBase64'});

/** Counts the bytes as they inflate, because the sizes that a ZIP file declares can be false. */
const unpackXmlParts = (bytes: Buffer): Map<string, Buffer> => {
  const parts = new Map<string, Buffer>();
  let unpackedBytes = 0;

  const unzip = new Unzip(file => {
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isFinal) => {
      if (error) {
        throw error;
      }
      unpackedBytes += chunk.length;
      chunks.push(chunk);
      if (isFinal) {
        parts.set(file.name, Buffer.concat(chunks));
      }
    };
    if (/\.(xml|rels)$/.test(file.name)) {
      file.start();
    }
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += INPUT_CHUNK_BYTES) {
    const end = offset + INPUT_CHUNK_BYTES;
    unzip.push(bytes.subarray(offset, end), end >= bytes.length);
    if (unpackedBytes > MAX_UNPACKED_BYTES) {
      throw buildSizeRefusal();
    }
  }
  return parts;
};

const parseColumnLetters = (letters: string): number =>
  [...letters].reduce((total, letter) => total * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader allocates a dense grid, so one value in cell XFD1048576 would exhaust the heap. */
const countGridCells = (xml: string): number => {
  let rowNumber = 0;
  let rowCount = 0;
  let columnCount = 0;
  for (const [, letters = '', digits, ending = ''] of xml.matchAll(CELL_REFERENCE)) {
    rowNumber = Math.max(rowNumber, Number(digits) || 0);
    if (rowNumber > MAX_EXCEL_ROW_NUMBER) {
      return Infinity;
    }
    if (letters && !EMPTY_ELEMENT_ENDINGS.includes(ending)) {
      rowCount = rowNumber;
      columnCount = Math.max(columnCount, parseColumnLetters(letters));
    }
  }
  return rowCount * columnCount;
};

/** The reader returns a date cell as a Date in UTC. */
const formatCell = (value: unknown): string =>
  value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '');

/** Returns the non-empty worksheets of an .xlsx file. */
export const readWorkbook = async (bytes: Buffer): Promise<Sheet[]> => {
  const parts = unpackXmlParts(bytes);
  const worksheets = [...parts.values()].map(String).filter(xml => xml.includes('sheetData'));
  if (sumBy(worksheets, countGridCells) > MAX_GRID_CELLS) {
    throw buildSizeRefusal();
  }

  // Repacking guarantees that the reader sees only the parts that were measured.
  const archive = zipSync(Object.fromEntries(parts), {level: 0});
  const workbook = await readExcelFile(archive);

  // Many cells can reference one long shared string, which the archive stores once.
  const cells = workbook.flatMap(({data}) => data.flat());
  if (sumBy(cells, cell => formatCell(cell).length) > MAX_UNPACKED_BYTES) {
    throw buildSizeRefusal();
  }

  return workbook
    .map(({sheet, data}) => ({
      name: sheet,
      rows: data
        .map((values, index) => buildSheetRow(index + 1, values.map(formatCell)))
        .filter(row => countFilledCells(row) > 0),
    }))
    .filter(sheet => sheet.rows.length > 0);
};
