import {range} from 'es-toolkit';
import fc from 'fast-check';

import {readPdf} from '../../../test/support/pdfText';
import {addListing} from '../reports/addListing';
import {createWording} from '../wording/createWording';
import {addParagraph} from './blocks';
import {PAGE_MARGIN} from './canvas';
import {addCharts} from './chart';
import {PdfWriter} from './pdfWriter';
import {addTable} from './table';

const COLUMNS = [
  {heading: 'Item', weight: 1},
  {heading: 'Details', weight: 1},
];

const createWriter = language =>
  new PdfWriter({
    wording: createWording(language, 'Europe/Paris'),
    title: 'Sample',
    homeName: 'Cedar House',
    footerNote: '',
  });

const renderSection = async (drawContent, language = 'en') => {
  const pdf = createWriter(language);
  pdf.addSection({subject: 'Fatima Benaïssa', period: 'January 2027'}, () => drawContent(pdf));
  return readPdf(await pdf.finish());
};

const renderTable = (rows, language = 'en') =>
  renderSection(pdf => addTable(pdf, {columns: COLUMNS, rows}), language);

describe('a table that spans three pages', () => {
  const labels = range(120).map(index => `Row ${index}`);
  let document;

  beforeAll(async () => {
    document = await renderTable(labels.map(label => ({group: 'Monday', cells: [label]})));
  });

  test('has every row once, in order', () => {
    expect(document.lines.filter(line => line.startsWith('Row'))).toEqual(labels);
  });

  test.each([1, 2, 3])('repeats its headings and caption on page %i', pageNumber => {
    expect(document.pages[pageNumber - 1].text).toContain('Item Details\nMonday\nRow');
  });

  test.each([1, 2, 3])('has the resident, period, zone and number on page %i', pageNumber => {
    expect(document.pages[pageNumber - 1].lines).toEqual(
      expect.arrayContaining([
        'Cedar House Laylak',
        'Fatima Benaïssa January 2027',
        'Time zone: Europe/Paris',
        `Page ${pageNumber} of 3`,
      ]),
    );
  });
});

test('a cell taller than a page continues on the next without losing a word', async () => {
  const words = range(600).map(index => `word${index}`);
  const {text, pages} = await renderTable([{cells: ['Note', words.join(' ')]}]);
  expect(pages.length).toBeGreaterThan(1);
  expect(text.match(/word\d+/g)).toEqual(words);
});

test('a word wider than its cell is broken within the margins', async () => {
  const {pages} = await renderTable([{cells: ['Link', 'x'.repeat(300)]}]);
  const pieces = pages[0].items.filter(item => item.text.startsWith('x'));
  expect(pieces.map(piece => piece.text).join('')).toHaveLength(300);
  expect(Math.max(...pieces.map(({x, width}) => x + width))).toBeLessThan(
    pages[0].width - PAGE_MARGIN,
  );
});

test('line breaks typed into a caption do not fill the page', async () => {
  const {lines} = await renderTable([{group: `With${'\n'.repeat(200)}food`, cells: ['08:00']}]);
  expect(lines).toContain('With food');
});

test('columns run right to left in Arabic', async () => {
  const {lines} = await renderTable([{cells: ['first', 'second']}], 'ar');
  expect(lines).toContain('second first');
});

test('a chart keeps time running left to right in Arabic', async () => {
  const chart = {
    title: 'Pulse',
    series: [[{position: 0.5, value: 70, isHighlighted: false}]],
    band: null,
    valueTicks: [60, 80],
    timeTicks: [
      {position: 0, label: '00:00'},
      {position: 0.5, label: '12:00'},
    ],
    formatValue: String,
  };
  const {lines} = await renderSection(pdf => addCharts(pdf, [chart]), 'ar');
  expect(lines).toContain('00:00 12:00');
});

// The Arabic sample has no ligature, because text extraction swaps a ligature's two letters.
test.each(['كوب ماء بارد', 'Wałęsa, Şahin, Иванова', 'β-blocker, SpO₂ ≥ 92'])(
  '"%s" reads back as it was written',
  async text => {
    const {lines} = await renderSection(pdf => addParagraph(pdf, text));
    expect(lines).toContain(text);
  },
);

test('any mix of scripts, marks and control characters can be drawn', () => {
  const pdf = createWriter('ar');
  const character = fc.oneof(
    fc.constantFrom(...'الله لا بِّ ـ (x1) \n\u200C\u200D\u2066\u2067\u2069😀'),
    fc.integer({min: 0x600, max: 0x6ff}).map(code => String.fromCharCode(code)),
    fc.integer({min: 0, max: 0xffff}).map(code => String.fromCharCode(code)),
  );
  pdf.addSection({subject: '', period: ''}, () =>
    fc.assert(
      fc.property(fc.string({unit: character, size: 'medium'}), text => {
        expect(() => addParagraph(pdf, text)).not.toThrow();
      }),
      {seed: 20270111, numRuns: 40},
    ),
  );
});

test('an empty listing that fits at the end of a page starts no new page', async () => {
  const {pages} = await renderSection(pdf => {
    pdf.top += pdf.remainingHeight - 35;
    addListing(pdf, 'Exceptions', {columns: COLUMNS, rows: []});
  });
  expect(pages).toHaveLength(1);
});
