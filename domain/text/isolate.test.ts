import {isolateRanges} from './isolate';

test.each(['1-2', '0.5–1', '1/2-1', '2027-01-11'])('%s is isolated inside Arabic text', range => {
  expect(isolateRanges(`أعطيت ${range} حبة`)).toBe(`أعطيت \u2066${range}\u2069 حبة`);
});

test('a range inside left-to-right text is unchanged', () => {
  expect(isolateRanges('Give 1-2 tablets')).toBe('Give 1-2 tablets');
});
