import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

const subscribeToAppState = (listener: () => void): (() => void) => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

const isAppInForeground = (): boolean => AppState.currentState !== 'background';

/** True while this screen is the focused one and the app is in the foreground. */
export const useIsScreenVisible = (): boolean => {
  const isFocused = useIsFocused();
  return useSyncExternalStore(subscribeToAppState, isAppInForeground) && isFocused;
};
