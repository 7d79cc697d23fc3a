import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Speaks `message`. iOS has no live regions, and view flattening removes most on Android. */
export const useAnnouncement = (message: string | null | undefined): void => {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
};
