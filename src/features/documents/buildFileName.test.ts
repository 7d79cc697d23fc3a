import {buildFileName} from './buildFileName';

test('keeps accented and Arabic letters, and skips missing parts', () => {
  expect(buildFileName(['Clinical report', 'Benaïssa', null, 'فاطمة'], 'pdf')).toBe(
    'Clinical-report_Benaïssa_فاطمة.pdf',
  );
});

test('removes path and URL separators', () => {
  expect(buildFileName(['../a/b #1?50%'], 'pdf')).toBe('a-b-1-50.pdf');
});

test('stays within the 255 bytes that file systems allow', () => {
  const name = buildFileName(Array(4).fill('ف'.repeat(120)), 'pdf');
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});
