import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';

import {useIsOnline} from '../../shared/hooks/useIsOnline';
import {Notice} from '../../shared/ui/Notice';

/** Warns that an entry's alert will wait for the connection. Renders nothing while online. */
export const OfflineAlertNotice = () => {
  const {t} = useTranslation('residents');
  return useIsOnline() ? null : <Notice tone="amber" icon={CloudOff} message={t('offlineAlert')} />;
};
