import {groupBy, range, sortBy} from 'es-toolkit';

import {requireNatively} from './requireNatively';

const pdfjs = requireNatively('pdfjs-dist/legacy/build/pdf.mjs');

const readPage = async page => {
  const items = (await page.getTextContent()).items
    .filter(item => item.str.trim() !== '')
    .map(({str, transform, width}) => ({text: str, x: transform[4], y: transform[5], width}));
  const rows = Object.values(groupBy(sortBy(items, ['x']), item => Math.round(item.y)));
  const lines = sortBy(rows, [([item]) => -item.y]).map(row =>
    row
      .map(item => item.text)
      .join(' ')
      .replace(/\s+/g, ' '),
  );
  const [, , width, height] = page.view;
  return {items, lines, text: lines.join('\n'), width, height};
};

/** Reads a PDF's text as printed lines. The texts of a line are listed from left to right. */
export const readPdf = async base64 => {
  const data = new Uint8Array(Buffer.from(base64, 'base64'));
  const document = await pdfjs.getDocument({data}).promise;
  const pages = await Promise.all(
    range(document.numPages).map(async index => readPage(await document.getPage(index + 1))),
  );
  await document.destroy();
  const lines = pages.flatMap(page => page.lines);
  return {pages, lines, text: lines.join('\n')};
};
