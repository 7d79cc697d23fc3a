import {clickButton} from './device';

/** Taps a source in the add-file sheet, and answers the picker with `file`. */
export const pickFile = async (page, sourceLabel, {bytes, mime, name = 'file'}) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, sourceLabel),
  ]);
  await chooser.setFiles({name, mimeType: mime, buffer: Buffer.from(bytes)});
};

/** Waits until the image inside `scope` has been decoded. Returns its size and its bytes. */
export const readImage = async scope => {
  const {url, ...size} = await scope.locator('img').evaluate(async image => {
    await image.decode();
    return {url: image.src, width: image.naturalWidth, height: image.naturalHeight};
  });
  const response = await fetch(url);
  return {...size, url, bytes: Buffer.from(await response.arrayBuffer())};
};
