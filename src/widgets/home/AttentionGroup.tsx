import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';

import type {ResidentReport} from '../../../domain/handover/handover';
import {useAttentionReports} from '../../features/api/dashboardApi';
import {useFormat} from '../../features/localisation/useFormat';
import {useAppNavigation} from '../../features/navigation/routes';
import {Badge} from '../../shared/ui/Badge';
import {Button} from '../../shared/ui/Button';
import {CaptionedGroup, RowsCard} from '../../shared/ui/Card';
import {DataView} from '../../shared/ui/DataView';
import {IconDisc} from '../../shared/ui/Icon';
import {ListRow} from '../../shared/ui/ListRow';
import {useHandoverText} from '../handover/useHandoverText';
import {ResidentAvatar} from '../residents/ResidentAvatar';
import {useResidentText} from '../residents/useResidentText';

type AttentionRowProps = {report: ResidentReport};

const AttentionRow = ({report: {resident, items}}: AttentionRowProps) => {
  const {formatDayTime, joinParts} = useFormat();
  const {formatRoom} = useResidentText();
  const describeItem = useHandoverText();
  const navigation = useAppNavigation();

  const [item] = items;
  if (!item) {
    return null;
  }
  const {title, tone, icon, tab} = describeItem(item);

  return (
    <ListRow
      title={resident.fullName}
      subtitle={joinParts(
        formatRoom(resident),
        formatDayTime(item.kind === 'overdueDoses' ? item.scheduledAt : item.at),
      )}
      leading={<ResidentAvatar resident={resident} />}
      trailing={<Badge label={title} tone={tone} icon={icon} />}
      onPress={() => navigation.navigate('Resident', {residentId: resident.id, tab})}
    />
  );
};

const hasAlert = (report: ResidentReport): boolean =>
  report.items.some(item => item.kind === 'alert');

export const AttentionGroup = () => {
  const {t} = useTranslation('dashboard');
  const navigation = useAppNavigation();

  return (
    <CaptionedGroup caption={t('attention.title')}>
      <DataView source={useAttentionReports()}>
        {reports => (
          <RowsCard>
            {reports.length === 0 && (
              <ListRow
                title={t('attention.emptyTitle')}
                subtitle={t('attention.emptyMessage')}
                leading={<IconDisc icon={CircleCheck} tone="green" />}
              />
            )}
            {reports.map(report => (
              <AttentionRow key={report.id} report={report} />
            ))}
            {reports.some(hasAlert) && (
              <Button
                label={t('attention.seeAlerts')}
                variant="link"
                onPress={() => navigation.navigate('Alerts')}
              />
            )}
          </RowsCard>
        )}
      </DataView>
    </CaptionedGroup>
  );
};
