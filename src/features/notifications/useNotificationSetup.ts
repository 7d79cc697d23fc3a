import {noop} from 'es-toolkit';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {listRoleCategories} from '../../../domain/notifications/notification';
import {useServices} from '../../shared/ports/services';
import {useMember} from '../session/useSession';

/** Asks for the permission to notify, and names the role's channels in the current language. */
export const useNotificationSetup = (): void => {
  const {t} = useTranslation('settings');
  const {notifications} = useServices();
  const {role} = useMember();

  useEffect(() => {
    const channels = listRoleCategories(role).map(id => ({id, name: t(`categories.${id}.label`)}));
    notifications.saveChannels(channels).catch(noop);
  }, [notifications, role, t]);

  useEffect(() => {
    // The settings screen explains a refusal.
    notifications.requestPermission().catch(noop);
  }, [notifications]);
};
