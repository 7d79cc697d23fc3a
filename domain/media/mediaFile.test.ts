import {detectMime, MAX_FILE_BYTES, parsePdfFile, requireAllowedFile} from './mediaFile';

const encodeLatin1 = text => Buffer.from(text, 'latin1');

const buildPdf = byteCount => ({bytes: new Uint8Array(byteCount), mime: 'application/pdf'});

test.each([
  ['a JPEG', '\xFF\xD8\xFF\xE0', 'image/jpeg'],
  ['a PNG', '\x89PNG\r\n', 'image/png'],
  ['a PDF', '%PDF-1.7', 'application/pdf'],
  ['a PDF after a byte order mark', '\xEF\xBB\xBF\r\n%PDF-1.4', 'application/pdf'],
  ['a GIF', 'GIF89a', null],
  ['an empty file', '', null],
])('detectMime reads %s', (_name, header, expected) => {
  expect(detectMime(encodeLatin1(header))).toBe(expected);
});

test('a file of exactly 20 MB is allowed', () => {
  expect(() => requireAllowedFile('result', buildPdf(MAX_FILE_BYTES))).not.toThrow();
});

test.each([
  ['one byte over 20 MB', 'result', MAX_FILE_BYTES + 1, 'mediaTooLarge'],
  ['without content', 'result', 0, 'mediaUnreadable'],
  ['in the album', 'photo', 10, 'mediaWrongType'],
])('a PDF %s is refused', (_name, kind, byteCount, reason) => {
  expect(() => requireAllowedFile(kind, buildPdf(byteCount))).toThrow(reason);
});

test('parsePdfFile refuses a Word document', () => {
  expect(() => parsePdfFile(encodeLatin1('PK\x03\x04'))).toThrow('mediaNotPdf');
});
