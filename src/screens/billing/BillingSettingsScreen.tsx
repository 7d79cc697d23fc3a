import {useTranslation} from 'react-i18next';

import {useBillingSettings} from '../../features/api/billingApi';
import {LoadStatus} from '../../shared/ui/DataView';
import {ScrollScreen} from '../../shared/ui/screen/Screen';
import {BillingSettingsForm} from '../../widgets/billing/BillingSettingsForm';

export const BillingSettingsScreen = () => {
  const {t} = useTranslation('billing');
  const settings = useBillingSettings();

  if (settings.data === undefined) {
    return (
      <ScrollScreen title={t('settings.title')} width="form">
        <LoadStatus source={settings} />
      </ScrollScreen>
    );
  }
  return <BillingSettingsForm settings={settings.data} />;
};
