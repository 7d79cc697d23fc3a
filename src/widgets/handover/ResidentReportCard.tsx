import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Alert} from '../../../domain/alerts/alert';
import type {ResidentReport} from '../../../domain/handover/handover';
import {useFormat} from '../../features/localisation/useFormat';
import {useAppNavigation} from '../../features/navigation/routes';
import {RowsCard} from '../../shared/ui/Card';
import {IconDisc} from '../../shared/ui/Icon';
import {ListRow} from '../../shared/ui/ListRow';
import {ResidentAvatar} from '../residents/ResidentAvatar';
import {useResidentText} from '../residents/useResidentText';
import {useHandoverText} from './useHandoverText';

type ResidentReportCardProps = {report: ResidentReport; onOpenAlert: (alert: Alert) => void};

export const ResidentReportCard = ({report, onOpenAlert}: ResidentReportCardProps) => {
  const {t} = useTranslation('handover');
  const {joinParts} = useFormat();
  const {formatRoom} = useResidentText();
  const describeItem = useHandoverText();
  const navigation = useAppNavigation();
  const {id: residentId, resident, items} = report;

  return (
    <View role="group" aria-label={resident.fullName}>
      <RowsCard>
        <ListRow
          title={resident.fullName}
          titleVariant="name"
          subtitle={joinParts(formatRoom(resident), resident.unit)}
          leading={<ResidentAvatar resident={resident} />}
          onPress={() => navigation.navigate('Resident', {residentId})}
        />
        {items.map(item => {
          const {title, details, icon, tone, tab} = describeItem(item);
          const isAlert = item.kind === 'alert';
          return (
            <ListRow
              key={item.id}
              title={title}
              subtitle={isAlert ? joinParts(t('openAlert'), details) : details}
              leading={<IconDisc icon={icon} tone={tone} />}
              trailing={isAlert ? undefined : null}
              onPress={() =>
                isAlert
                  ? onOpenAlert(item.alert)
                  : navigation.navigate('Resident', {residentId, tab})
              }
            />
          );
        })}
      </RowsCard>
    </View>
  );
};
