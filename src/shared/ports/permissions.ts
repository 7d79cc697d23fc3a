/** `photoLibrary` is the right to add to the library. Picking from it needs no permission. */
export type PermissionName = 'camera' | 'microphone' | 'photoLibrary';

export type Permissions = {
  /** Asks the user if the system still allows that. Resolves to whether access is granted. */
  request: (name: PermissionName) => Promise<boolean>;
  openSettings: () => Promise<void>;
};
