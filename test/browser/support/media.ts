import {writeFileSync} from 'node:fs';

import {test} from '@playwright/test';

import {clickButton} from './device';

/** Taps a source in the add-file sheet, and answers the picker with `file`. */
export const pickFile = async (page, sourceLabel, {bytes, mime, name}) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, sourceLabel),
  ]);
  // A path reaches the browser at once, where a large buffer takes many seconds.
  const path = test.info().outputPath(name ?? mime.replace('/', '.'));
  writeFileSync(path, bytes);
  await chooser.setFiles(path);
};

/** Waits until the topmost image inside `scope` has been decoded. Returns its size and its bytes. */
export const readImage = async scope => {
  const {url, ...size} = await scope
    .locator('img')
    .last()
    .evaluate(async image => {
      await image.decode();
      return {url: image.src, width: image.naturalWidth, height: image.naturalHeight};
    });
  const response = await fetch(url);
  return {...size, url, bytes: Buffer.from(await response.arrayBuffer())};
};

export const getThumbnail = (page, caption) => page.getByRole('button', {name: caption});

export const setTabSetting = (page, key, value) =>
  page.evaluate(entry => sessionStorage.setItem(...entry), [key, value]);

const EXIF_SEGMENT = Buffer.from(
  [
    'ffe10040457869660000', // APP1 marker, length, "Exif"
    '4d4d002a000000080002', // TIFF header, two entries
    '011200030000000100060000', // Orientation: turned by 90 degrees
    '88250004000000010000002600000000', // Offset of the GPS directory
    '000100010002000000024e00000000000000', // GPSLatitudeRef: north
  ].join(''),
  'hex',
);

/** Builds a JPEG like that of a phone held upright: stored sideways, with location data. */
export const createCameraJpeg = async (page, size) => {
  const dataUrl = await page.evaluate(
    dimensions =>
      Object.assign(document.createElement('canvas'), dimensions).toDataURL('image/jpeg'),
    size,
  );
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  return {
    bytes: Buffer.concat([jpeg.subarray(0, 2), EXIF_SEGMENT, jpeg.subarray(2)]),
    mime: 'image/jpeg',
  };
};
