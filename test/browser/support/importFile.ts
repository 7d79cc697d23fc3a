import {clickButton} from './device';

export const chooseImportFile = async (page, content, buttonName = 'Choose a file') => {
  const chooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  const file = {name: '2027.csv', mimeType: 'text/csv', buffer: Buffer.from(content)};
  await (await chooser).setFiles(file);
};
