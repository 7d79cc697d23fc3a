import type {MediaFile} from '../../../domain/media/mediaFile';

export type ImageSource = 'camera' | 'library';

/** `uri` addresses a temporary local copy, for a preview. */
export type PickedImage = MediaFile & {uri: string; width: number; height: number};

export type PickedSpreadsheet = {name: string; bytes: Uint8Array};

export type PickedDocument = MediaFile & {name: string};

export type ImagePicker = {
  /**
   * Returns an upright image without location data whose long edge is at most `maxEdgePixels`,
   * or null if the user cancels. Throws a Refusal for an unusable file.
   */
  pickImage: (source: ImageSource, maxEdgePixels: number) => Promise<PickedImage | null>;
};

export type DocumentPicker = {
  /** Returns null if the user cancels. Throws a Refusal for an oversized file or another type. */
  pickPdf: () => Promise<PickedDocument | null>;
  /** Returns null if the user cancels. Throws a Refusal for a file too large to import. */
  pickSpreadsheet: () => Promise<PickedSpreadsheet | null>;
};
