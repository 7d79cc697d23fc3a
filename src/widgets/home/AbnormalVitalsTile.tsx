import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import {useTranslation} from 'react-i18next';

import {useAbnormalReadings} from '../../features/api/vitalsApi';
import {useAppNavigation} from '../../features/navigation/routes';
import {Tile} from './Tile';

export const AbnormalVitalsTile = () => {
  const {t} = useTranslation('vitals');
  const navigation = useAppNavigation();
  const readings = useAbnormalReadings();
  return (
    <Tile
      label={t('abnormalList.title')}
      count={readings.data?.length}
      icon={HeartPulse}
      tone="red"
      onPress={() => navigation.navigate('AbnormalVitals')}
    />
  );
};
