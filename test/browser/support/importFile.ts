import {pickFile} from './media';

export const chooseImportFile = (page, content, buttonName = 'Choose a file') =>
  pickFile(page, buttonName, {name: '2027.csv', bytes: content});
