/** Receives the share of a file that has been sent, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/**
 * Holds photos, results and voice clips. The operator supplies it: see docs/media.md.
 * Every method settles, also without a network.
 */
export type MediaStore = {
  /** Repeating a `put` succeeds and leaves the stored bytes unchanged. */
  put: (
    key: string,
    bytes: Uint8Array,
    mime: string,
    onProgress?: ProgressListener,
  ) => Promise<void>;
  /** Returns a URL that loads without headers for at least an hour. Rejects for a missing key. */
  getUrl: (key: string) => Promise<string>;
  /** Succeeds for a missing key. */
  remove: (key: string) => Promise<void>;
};
