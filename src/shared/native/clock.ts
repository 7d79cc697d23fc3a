import {AppState} from 'react-native';

import type {Clock} from '../ports/clock';

export const clock: Clock = {
  getNow: () => new Date(),
  // Timers do not run in the background, so the time jumps when the app returns.
  subscribe: listener => {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
