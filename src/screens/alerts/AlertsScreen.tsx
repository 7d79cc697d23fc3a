import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';

import {useOpenAlerts} from '../../features/api/alertsApi';
import {RowsCard} from '../../shared/ui/Card';
import {EmptyState} from '../../shared/ui/EmptyState';
import {DataList} from '../../shared/ui/screen/DataList';
import {Screen} from '../../shared/ui/screen/Screen';
import {AlertRow} from '../../widgets/alerts/AlertRow';

export const AlertsScreen = () => {
  const {t} = useTranslation('alerts');
  const alerts = useOpenAlerts();
  return (
    <Screen title={t('title')}>
      <DataList
        source={alerts}
        renderItem={alert => (
          <RowsCard>
            <AlertRow key={alert.id} alert={alert} />
          </RowsCard>
        )}
        empty={
          <EmptyState icon={CircleCheck} title={t('empty.title')} message={t('empty.message')} />
        }
      />
    </Screen>
  );
};
