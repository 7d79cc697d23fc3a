import {useTranslation} from 'react-i18next';

import {useIsSyncBlocked} from '../../features/outbox/useIsSyncBlocked';
import {useCloseScreen} from '../../shared/hooks/useCloseScreen';
import {useToast} from '../../shared/ui/overlay/Toast';

/** Returns a function that confirms a queued entry and leaves its form. */
export const useFinishEntry = (): (() => void) => {
  const {t} = useTranslation(['residents', 'common']);
  const {showSuccess} = useToast();
  const closeScreen = useCloseScreen();
  const isSyncBlocked = useIsSyncBlocked();

  return () => {
    showSuccess(t(isSyncBlocked ? 'savedOffline' : 'common:saved'));
    closeScreen();
  };
};
