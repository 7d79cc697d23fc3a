import {readFile} from 'node:fs/promises';

import {clickButton} from './device';

/** Waits until the preview has drawn its first page, and returns that page's text. */
export const readPreviewText = async page => {
  const text = await page.locator('[data-page-text]').first().getAttribute('data-page-text');
  return text.replace(/\s+/g, ' ');
};

/** Clicks a button that shares a file, which the browser's stand-in downloads. */
export const captureSharedFile = async (page, buttonName) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, buttonName),
  ]);
  return {fileName: download.suggestedFilename(), content: await readFile(await download.path())};
};
