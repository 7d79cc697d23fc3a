import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import type {VitalReading} from '../../../domain/vitals/vitalReading';
import {useResident} from '../../features/api/residentsApi';
import {useAbnormalReadings} from '../../features/api/vitalsApi';
import {useFormat} from '../../features/localisation/useFormat';
import {useAppNavigation} from '../../features/navigation/routes';
import {useVitalText} from '../../features/vitals/useVitalText';
import {Badge} from '../../shared/ui/Badge';
import {RowsCard} from '../../shared/ui/Card';
import {EmptyState} from '../../shared/ui/EmptyState';
import {ListRow} from '../../shared/ui/ListRow';
import {DataList} from '../../shared/ui/screen/DataList';
import {Screen} from '../../shared/ui/screen/Screen';
import {ResidentAvatar} from '../../widgets/residents/ResidentAvatar';
import {useResidentText} from '../../widgets/residents/useResidentText';

type AbnormalReadingRowProps = {reading: VitalReading};

const AbnormalReadingRow = ({reading}: AbnormalReadingRowProps) => {
  const {formatDayTime, addHomeTimeLabel, joinParts} = useFormat();
  const {formatRoom} = useResidentText();
  const {formatReading} = useVitalText();
  const navigation = useAppNavigation();
  const {residentId, residentName, type} = reading;
  const resident = useResident(residentId).data ?? {
    fullName: residentName,
    room: '',
    photoKey: null,
  };

  return (
    <RowsCard>
      <ListRow
        title={resident.fullName}
        subtitle={joinParts(formatRoom(resident), addHomeTimeLabel(formatDayTime(reading.takenAt)))}
        leading={<ResidentAvatar resident={resident} />}
        trailing={<Badge label={formatReading(reading)} tone="red" icon={TriangleAlert} />}
        onPress={() =>
          navigation.navigate('Resident', {residentId, tab: 'vitals', vitalType: type})
        }
      />
    </RowsCard>
  );
};

export const AbnormalVitalsScreen = () => {
  const {t} = useTranslation('vitals');
  return (
    <Screen title={t('abnormalList.title')}>
      <DataList
        source={useAbnormalReadings()}
        renderItem={reading => <AbnormalReadingRow reading={reading} />}
        empty={
          <EmptyState
            icon={HeartPulse}
            title={t('abnormalList.emptyTitle')}
            message={t('abnormalList.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};
