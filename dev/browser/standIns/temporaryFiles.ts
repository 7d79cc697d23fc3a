import type {TemporaryFiles} from '../../../src/shared/ports/temporaryFiles';

const objectUrls: string[] = [];

/** Holds the hidden elements that display a temporary file, such as the print frame. */
export const temporaryElements = document.body.appendChild(document.createElement('div'));

export const createTemporaryUrl = (blob: Blob): string => {
  const url = URL.createObjectURL(blob);
  objectUrls.push(url);
  return url;
};

export const downloadFile = (blob: Blob, fileName: string): void => {
  const link = document.createElement('a');
  link.href = createTemporaryUrl(blob);
  link.download = fileName;
  link.click();
};

export const temporaryFiles: TemporaryFiles = {
  clear: async () => {
    temporaryElements.replaceChildren();
    objectUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
  },
};
