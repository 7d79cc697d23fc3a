import {useTranslation} from 'react-i18next';

import {ScrollScreen} from '../../shared/ui/screen/Screen';
import {AccountSettings} from '../../widgets/settings/AccountSettings';

export const SettingsScreen = () => {
  const {t} = useTranslation();
  return (
    <ScrollScreen title={t('settings')} width="form">
      <AccountSettings />
    </ScrollScreen>
  );
};
