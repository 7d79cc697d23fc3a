import {noop} from 'es-toolkit';
import BlobUtil from 'react-native-blob-util';
import NativePrint from 'react-native-print';
import Share from 'react-native-share';

import type {FileSharer, Printer} from '../ports/fileExport';
import {writeTemporaryFile} from './temporaryFiles';

export const printer: Printer = {
  printPdf: async (file, {isLandscape}) => {
    // The library takes a plain path: on Android it would try to download a file: URL.
    const filePath = await writeTemporaryFile(file);
    try {
      await NativePrint.print({filePath, jobName: file.fileName, isLandscape});
    } finally {
      await BlobUtil.fs.unlink(filePath).catch(noop);
    }
  },
};

export const fileSharer: FileSharer = {
  // The receiving app may read the file after the sheet closes, so it is kept until sign-out.
  shareFile: async file => {
    const path = await writeTemporaryFile(file);
    await Share.open({url: `file://${encodeURI(path)}`, type: file.mimeType, failOnCancel: false});
  },
};
