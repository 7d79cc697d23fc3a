import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Speaks `message` on iOS, which has no live regions. Elsewhere, `aria-live` does it. */
export const useAnnouncement = (message: string | null | undefined): void => {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
};
