export type ExportedFile = {fileName: string; mimeType: string; base64: string};

/** Opens the system's print dialog. A cancelled dialog resolves; a failure rejects. */
export type Printer = {
  printPdf: (file: ExportedFile, options: {isLandscape: boolean}) => Promise<void>;
};

/** Opens the system's share sheet. A dismissed sheet resolves; a failure rejects. */
export type FileSharer = {
  shareFile: (file: ExportedFile) => Promise<void>;
};
