/** Private files that outlast a restart and a sign-out: the photos and clips not yet sent. */
export type AttachmentFiles = {
  write: (fileName: string, bytes: Uint8Array) => Promise<void>;
  read: (fileName: string) => Promise<Uint8Array>;
  /** Returns a URI that an image or the audio player can load. */
  getUri: (fileName: string) => Promise<string>;
  remove: (fileName: string) => Promise<void>;
};
