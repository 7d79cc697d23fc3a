import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../features/navigation/routes';
import {useIsOnline} from '../../shared/hooks/useIsOnline';
import {useToast} from '../../shared/ui/overlay/Toast';

/** Returns a function that confirms a queued entry and leaves its form. */
export const useFinishEntry = (): (() => void) => {
  const {t} = useTranslation(['residents', 'common']);
  const {showSuccess} = useToast();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();

  return () => {
    showSuccess(t(isOnline ? 'common:saved' : 'savedOffline'));
    navigation.goBack();
  };
};
