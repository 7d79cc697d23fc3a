import type {ExportedFile, FileSharer, Printer} from '../../../src/shared/ports/fileExport';
import {createTemporaryUrl, downloadFile, temporaryElements} from './temporaryFiles';

const createBlob = async ({mimeType, base64}: ExportedFile): Promise<Blob> => {
  const response = await fetch(`data:${mimeType};base64,${base64}`);
  return response.blob();
};

/** Loads the PDF into a hidden frame and opens the browser's print dialog for it. */
export const printer: Printer = {
  printPdf: async file => {
    const frame = document.createElement('iframe');
    frame.id = 'print-frame';
    frame.title = file.fileName;
    frame.hidden = true;
    frame.src = createTemporaryUrl(await createBlob(file));
    frame.addEventListener('load', () => frame.contentWindow?.print());
    temporaryElements.replaceChildren(frame);
  },
};

/** Downloads the file. */
export const fileSharer: FileSharer = {
  shareFile: async file => downloadFile(await createBlob(file), file.fileName),
};
