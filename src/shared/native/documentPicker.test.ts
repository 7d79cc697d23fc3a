import {keepLocalCopy, pick} from '@react-native-documents/picker';

import {MAX_IMPORT_BYTES} from '../../../domain/import/calls';
import {MAX_FILE_BYTES} from '../../../domain/media/mediaFile';
import {fakeFiles} from '../../../test/support/fakeFileSystem';
import {documentPicker} from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: {pdf: 'com.adobe.pdf'},
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
}));
jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('../../../test/support/fakeFileSystem').fakeBlobUtil,
);

const COPY_PATH = '/app/Library/Caches/copy/document.pdf';
const PICKED = {uri: 'content://documents/1', name: 'Blood count.pdf', size: 8};

beforeEach(() => {
  jest.clearAllMocks();
  fakeFiles.set(COPY_PATH, Buffer.from('%PDF-1.7'));
  pick.mockResolvedValue([PICKED]);
  keepLocalCopy.mockResolvedValue([{status: 'success', localUri: `file://${COPY_PATH}`}]);
});

test('returns the picked PDF with its name', async () => {
  expect(await documentPicker.pickPdf()).toEqual({
    bytes: Uint8Array.from(Buffer.from('%PDF-1.7')),
    mime: 'application/pdf',
    name: 'Blood count.pdf',
  });
});

test('deletes its local copy', async () => {
  await documentPicker.pickPdf();
  expect(fakeFiles.has(COPY_PATH)).toBe(false);
});

test('returns null when the user cancels', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
  expect(await documentPicker.pickPdf()).toBeNull();
});

test('refuses a file over 20 MB without copying it', async () => {
  pick.mockResolvedValue([{...PICKED, size: MAX_FILE_BYTES + 1}]);
  await expect(documentPicker.pickPdf()).rejects.toThrow('mediaTooLarge');
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('refuses another type of file under a PDF’s name', async () => {
  fakeFiles.set(COPY_PATH, Buffer.from('<html>'));
  await expect(documentPicker.pickPdf()).rejects.toThrow('mediaNotPdf');
});

test('refuses a file whose provider denies the copy', async () => {
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'Permission denial'}]);
  await expect(documentPicker.pickPdf()).rejects.toThrow('mediaUnreadable');
});

describe('pickSpreadsheet', () => {
  test('returns the picked file’s bytes undecoded', async () => {
    const bytes = Buffer.from('Benaïssa', 'latin1');
    fakeFiles.set(COPY_PATH, bytes);
    pick.mockResolvedValue([{...PICKED, name: 'Residents.csv'}]);

    expect(await documentPicker.pickSpreadsheet()).toEqual({
      name: 'Residents.csv',
      bytes: Uint8Array.from(bytes),
    });
  });

  test('returns null when the user cancels', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
    expect(await documentPicker.pickSpreadsheet()).toBeNull();
  });

  test('refuses a file over 5 MB without copying it', async () => {
    pick.mockResolvedValue([{...PICKED, size: MAX_IMPORT_BYTES + 1}]);
    await expect(documentPicker.pickSpreadsheet()).rejects.toThrow('importTooLarge');
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });
});
