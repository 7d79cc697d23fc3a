import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';

import {useIsSyncBlocked} from '../../features/outbox/useIsSyncBlocked';
import {Notice} from '../../shared/ui/Notice';

/** Warns that an entry's alert will wait for the connection. Renders nothing while online. */
export const OfflineAlertNotice = () => {
  const {t} = useTranslation('residents');
  return useIsSyncBlocked() && <Notice tone="amber" icon={CloudOff} message={t('offlineAlert')} />;
};
