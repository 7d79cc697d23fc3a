import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import {useTranslation} from 'react-i18next';

import {useNotificationAccess} from '../../features/notifications/useNotificationAccess';
import {useHasRight} from '../../features/session/useSession';
import {useServices} from '../../shared/ports/services';
import {Notice} from '../../shared/ui/Notice';

/** Says what the system blocks, with a link to the system settings. */
export const NotificationAccessNotice = () => {
  const {t} = useTranslation('settings');
  const {notifications} = useServices();
  const canRecordDoses = useHasRight('recordDoses');
  const access = useNotificationAccess();

  if (access?.isAllowed === false) {
    return (
      <Notice
        tone="amber"
        icon={BellOff}
        message={t('notifications.blocked')}
        action={{label: t('notifications.openSettings'), onPress: notifications.openSettings}}
      />
    );
  }
  if (access?.hasExactAlarms === false && canRecordDoses) {
    return (
      <Notice
        icon={AlarmClock}
        message={t('notifications.inexactAlarms')}
        action={{label: t('notifications.openSettings'), onPress: notifications.openAlarmSettings}}
      />
    );
  }
  return null;
};
