import {Refusal} from '../../../domain/calls/refusal';
import {requireImportableSize} from '../../../domain/import/calls';
import type {Sheet} from '../../../domain/import/sheet';
import {readCsv} from './readCsv';
import {readWorkbook} from './readWorkbook';

const ZIP_SIGNATURE = Buffer.from([0x50, 0x4b, 0x03, 0x04]);

const isWorkbook = (bytes: Buffer, fileName: string): boolean =>
  /\.xlsx$/i.test(fileName) || bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);

/** Reads a CSV or .xlsx file. Every failure is thrown as an invalid-argument Refusal. */
export const readSheets = async (bytes: Buffer, fileName: string): Promise<Sheet[]> => {
  requireImportableSize(bytes.length);
  try {
    return isWorkbook(bytes, fileName) ? await readWorkbook(bytes) : readCsv(bytes);
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : new Refusal('invalid-argument', 'importUnreadable', {field: 'fileBase64'});
  }
};
