import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Alert} from '../../../domain/alerts/alert';
import {useOpenAlerts} from '../../features/api/alertsApi';
import {useAppNavigation} from '../../features/navigation/routes';
import {Button} from '../../shared/ui/Button';
import {CaptionedGroup, RowsCard} from '../../shared/ui/Card';
import {DataView} from '../../shared/ui/DataView';
import {IconDisc} from '../../shared/ui/Icon';
import {ListRow} from '../../shared/ui/ListRow';
import {AlertRow} from './AlertRow';
import {AlertSheet} from './AlertSheet';

const SHOWN_ALERT_COUNT = 4;

/** The most urgent open alerts, for a home screen. */
export const OpenAlertsGroup = () => {
  const {t} = useTranslation('alerts');
  const navigation = useAppNavigation();
  const source = useOpenAlerts();
  const [openAlert, setOpenAlert] = useState<Alert | null>(null);

  return (
    <CaptionedGroup caption={t('title')}>
      <DataView source={source}>
        {alerts => (
          <RowsCard>
            {alerts.length === 0 && (
              <ListRow
                title={t('empty.title')}
                leading={<IconDisc icon={CircleCheck} tone="green" />}
              />
            )}
            {alerts.slice(0, SHOWN_ALERT_COUNT).map(alert => (
              <AlertRow key={alert.id} alert={alert} onOpen={setOpenAlert} />
            ))}
            {alerts.length > SHOWN_ALERT_COUNT && (
              <Button
                label={t('seeAll', {alertCount: alerts.length})}
                variant="link"
                onPress={() => navigation.navigate('Alerts')}
              />
            )}
          </RowsCard>
        )}
      </DataView>
      {openAlert && <AlertSheet alert={openAlert} onClose={() => setOpenAlert(null)} />}
    </CaptionedGroup>
  );
};
