import {readFile} from 'node:fs/promises';
import {buffer} from 'node:stream/consumers';

import {initWasm, Resvg} from '@resvg/resvg-wasm';
import {once} from 'es-toolkit';
import PdfDocument from 'pdfkit';

import type {MediaFile} from '../../domain/media/mediaFile';
import type {Picture} from './demoPictures';

const PICTURE_WIDTH_PIXELS = 1000;

const loadRenderer = once(() =>
  initWasm(readFile(require.resolve('@resvg/resvg-wasm/index_bg.wasm'))),
);

export const renderPicture = async (
  picture: Picture,
  widthPixels = PICTURE_WIDTH_PIXELS,
): Promise<MediaFile> => {
  await loadRenderer();
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300">${picture}</svg>`;
  const image = new Resvg(svg, {fitTo: {mode: 'width', value: widthPixels}}).render();
  return {bytes: image.asPng(), mime: 'image/png'};
};

/** Each of `rows` holds a test, its result and its reference range. */
export const renderLabReport = async (
  title: string,
  patientName: string,
  rows: string[][],
): Promise<MediaFile> => {
  const pdf = new PdfDocument({size: 'A5', margin: 36});
  pdf.fontSize(10).text('Riverside Medical Laboratory').moveDown();
  pdf.fontSize(20).text(title);
  pdf.fontSize(12).text(patientName).moveDown();
  pdf.table({
    data: [['Test', 'Result', 'Reference'], ...rows],
    defaultStyle: {border: [0, 0, 1, 0], borderColor: '#CCCCCC', padding: [8, 0]},
  });
  pdf.end();
  return {bytes: await buffer(pdf), mime: 'application/pdf'};
};
