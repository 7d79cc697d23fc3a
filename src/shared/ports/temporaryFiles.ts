/** The copies that adapters write to the device in order to show, print or share a file. */
export type TemporaryFiles = {
  clear: () => Promise<void>;
};
