export type Clock = {
  getNow: () => Date;
  /** Calls `listener` when the time may have jumped. Returns a function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
};
