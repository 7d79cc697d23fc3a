import type {ExportedFile, FileSharer, Printer} from '../../../src/shared/ports/fileExport';
import type {TemporaryFiles} from '../../../src/shared/ports/temporaryFiles';

const PRINT_FRAME_ID = 'print-frame';

const objectUrls: string[] = [];

const createObjectUrl = async ({mimeType, base64}: ExportedFile): Promise<string> => {
  const response = await fetch(`data:${mimeType};base64,${base64}`);
  const url = URL.createObjectURL(await response.blob());
  objectUrls.push(url);
  return url;
};

const removePrintFrame = (): void => document.getElementById(PRINT_FRAME_ID)?.remove();

/** Loads the PDF into a hidden frame and opens the browser's print dialog for it. */
export const printer: Printer = {
  printPdf: async file => {
    removePrintFrame();
    const frame = document.createElement('iframe');
    frame.id = PRINT_FRAME_ID;
    frame.title = file.fileName;
    frame.hidden = true;
    frame.src = await createObjectUrl(file);
    frame.addEventListener('load', () => frame.contentWindow?.print());
    document.body.append(frame);
  },
};

/** Downloads the file. */
export const fileSharer: FileSharer = {
  shareFile: async file => {
    const link = document.createElement('a');
    link.href = await createObjectUrl(file);
    link.download = file.fileName;
    link.click();
  },
};

export const temporaryFiles: TemporaryFiles = {
  clear: async () => {
    removePrintFrame();
    objectUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
  },
};
