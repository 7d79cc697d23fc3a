import NativePrint from 'react-native-print';
import Share from 'react-native-share';

import {fakeFiles} from '../../../test/support/fakeFileSystem';
import {fileSharer, printer} from './fileExport';

jest.mock('react-native-print', () => ({print: jest.fn()}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('../../../test/support/fakeFileSystem').fakeBlobUtil,
);

const CONTENT = Buffer.from('%PDF-1.3');
const FILE = {
  fileName: 'Benaïssa.pdf',
  mimeType: 'application/pdf',
  base64: CONTENT.toString('base64'),
};

beforeEach(() => {
  fakeFiles.clear();
  jest.resetAllMocks();
});

describe('printPdf', () => {
  test('hands the print dialog a plain path to the file', async () => {
    let job;
    NativePrint.print.mockImplementation(async ({filePath, ...options}) => {
      job = {...options, content: fakeFiles.get(filePath)};
    });
    await printer.printPdf(FILE, {isLandscape: true});
    expect(job).toEqual({jobName: FILE.fileName, isLandscape: true, content: CONTENT});
  });

  test('resolves and deletes the file when the dialog is cancelled', async () => {
    NativePrint.print.mockResolvedValue(null);
    await printer.printPdf(FILE, {isLandscape: false});
    expect(fakeFiles.size).toBe(0);
  });

  test('rejects and deletes the file when printing fails', async () => {
    NativePrint.print.mockRejectedValue(new Error('Unable to print this filePath'));
    await expect(printer.printPdf(FILE, {isLandscape: false})).rejects.toThrow('Unable to print');
    expect(fakeFiles.size).toBe(0);
  });
});

describe('shareFile', () => {
  test('hands the share sheet an encoded file URL', async () => {
    await fileSharer.shareFile(FILE);
    const [{url, type}] = Share.open.mock.lastCall;
    expect(url).toMatch(/^file:\/\/\/app\/.*\/Bena%C3%AFssa\.pdf$/);
    expect(fakeFiles.get(decodeURI(url.replace('file://', '')))).toEqual(CONTENT);
    expect(type).toBe('application/pdf');
  });

  test('resolves when the sheet is dismissed', async () => {
    Share.open.mockImplementation(async ({failOnCancel = true}) =>
      failOnCancel ? Promise.reject(new Error('User did not share')) : {dismissedAction: true},
    );
    await expect(fileSharer.shareFile(FILE)).resolves.toBeUndefined();
  });

  test('rejects when the sheet cannot open', async () => {
    Share.open.mockRejectedValue(new Error('not_available'));
    await expect(fileSharer.shareFile(FILE)).rejects.toThrow('not_available');
  });
});
