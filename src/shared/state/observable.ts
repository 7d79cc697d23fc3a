export type Observable<T> = {
  get: () => T;
  set: (value: T) => void;
  subscribe: (listener: () => void) => () => void;
};

export const createObservable = <T>(initialValue: T): Observable<T> => {
  const listeners = new Set<() => void>();
  let current = initialValue;
  return {
    get: () => current,
    set: value => {
      if (value !== current) {
        current = value;
        listeners.forEach(listener => listener());
      }
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
