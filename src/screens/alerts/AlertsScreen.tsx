import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Alert} from '../../../domain/alerts/alert';
import {useOpenAlerts} from '../../features/api/alertsApi';
import {RowsCard} from '../../shared/ui/Card';
import {EmptyState} from '../../shared/ui/EmptyState';
import {DataList} from '../../shared/ui/screen/DataList';
import {Screen} from '../../shared/ui/screen/Screen';
import {AlertRow} from '../../widgets/alerts/AlertRow';
import {AlertSheet} from '../../widgets/alerts/AlertSheet';

export const AlertsScreen = () => {
  const {t} = useTranslation('alerts');
  const alerts = useOpenAlerts();
  const [openAlert, setOpenAlert] = useState<Alert | null>(null);

  return (
    <Screen title={t('title')}>
      <DataList
        source={alerts}
        renderItem={alert => (
          <RowsCard>
            <AlertRow alert={alert} onOpen={setOpenAlert} />
          </RowsCard>
        )}
        empty={
          <EmptyState icon={CircleCheck} title={t('empty.title')} message={t('empty.message')} />
        }
      />
      {openAlert && <AlertSheet alert={openAlert} onClose={() => setOpenAlert(null)} />}
    </Screen>
  );
};
