/** The copies that adapters write to the device in order to pick, show, print or share a file. */
export type TemporaryFiles = {
  clear: () => Promise<void>;
};
