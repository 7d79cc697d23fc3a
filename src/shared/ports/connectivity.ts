export type Connectivity = {
  isOnline: () => boolean;
  /** Calls `listener` when `isOnline` may have changed. Returns a function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
};
