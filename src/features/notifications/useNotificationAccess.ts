import {noop} from 'es-toolkit';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

import type {NotificationAccess} from '../../shared/ports/notifications';
import {useServices} from '../../shared/ports/services';

/** What the system allows. It is read again when the user returns from the system settings. */
export const useNotificationAccess = (): NotificationAccess | undefined => {
  const {notifications} = useServices();
  const [access, setAccess] = useState<NotificationAccess>();

  useEffect(() => {
    const refreshAccess = () => notifications.getAccess().then(setAccess, noop);
    refreshAccess();
    const subscription = AppState.addEventListener('change', refreshAccess);
    return () => subscription.remove();
  }, [notifications]);

  return access;
};
