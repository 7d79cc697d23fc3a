export type PhotoLibrary = {
  /** Adds the image at `url` to the device's library. Needs the `photoLibrary` permission. */
  savePhoto: (url: string, fileName: string) => Promise<void>;
};
