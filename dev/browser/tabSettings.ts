/** Keys in sessionStorage that set up one tab. Browser tests write them before the app loads. */
export const TAB_SETTINGS = {
  /** Who is signed in at the tab's first load. Unset means the demo nurse, empty means nobody. */
  initialLogin: 'dev/initialLogin',
  isOffline: 'dev/isOffline',
  isDevBarHidden: 'dev/isDevBarHidden',
  textScale: 'dev/textScale',
  /** Runs the app like a release that has no media store. */
  isMediaStoreMissing: 'dev/isMediaStoreMissing',
  /** Permission names, separated by commas, that the stand-in refuses. */
  deniedPermissions: 'dev/deniedPermissions',
};
