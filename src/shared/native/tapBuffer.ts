export type TapBuffer = {
  emit: (link: string) => void;
  subscribe: (listener: (link: string) => void) => () => void;
};

/** Passes a tapped link to its one subscriber, and holds the last link while there is none. */
export const createTapBuffer = (): TapBuffer => {
  let subscriber: ((link: string) => void) | null = null;
  let pendingLink: string | null = null;

  const flush = (): void => {
    if (subscriber && pendingLink !== null) {
      subscriber(pendingLink);
      pendingLink = null;
    }
  };

  return {
    emit: link => {
      pendingLink = link;
      flush();
    },
    subscribe: listener => {
      subscriber = listener;
      flush();
      return () => {
        subscriber = null;
      };
    },
  };
};
