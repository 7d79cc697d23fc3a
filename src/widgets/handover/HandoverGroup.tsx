import {partition, uniq} from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {DEFAULT_HANDOVER_SCOPE} from '../../../domain/handover/handover';
import type {HandoverItem} from '../../../domain/handover/handoverItem';
import {useHandover} from '../../features/api/handoverApi';
import {useFormat} from '../../features/localisation/useFormat';
import {useAppNavigation} from '../../features/navigation/routes';
import {spacing} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {CaptionedGroup, RowsCard} from '../../shared/ui/Card';
import {DataView} from '../../shared/ui/DataView';
import {IconDisc} from '../../shared/ui/Icon';
import {Column} from '../../shared/ui/Layout';
import {ListRow} from '../../shared/ui/ListRow';
import {ResidentAvatar} from '../residents/ResidentAvatar';
import {useHandoverText} from './useHandoverText';

const SHOWN_REPORT_COUNT = 3;

type HandoverGroupProps = {isMainAction: boolean};

/** The most urgent part of the handover, for a home screen. */
export const HandoverGroup = ({isMainAction}: HandoverGroupProps) => {
  const {t} = useTranslation(['handover', 'residents']);
  const {formatDayTime, joinParts} = useFormat();
  const describeItem = useHandoverText();
  const navigation = useAppNavigation();
  const source = useHandover(DEFAULT_HANDOVER_SCOPE);

  const handleOpen = () => navigation.navigate('Handover');

  const summarizeItems = (items: HandoverItem[]): string => {
    const [alerts, others] = partition(items, item => item.kind === 'alert');
    return joinParts(
      alerts.length > 0 && t('residents:list.alertCount', {count: alerts.length}),
      ...uniq(others.map(item => describeItem(item).title)),
    );
  };

  return (
    <CaptionedGroup caption={t('title')}>
      <DataView source={source}>
        {({reports, since}) => (
          <RowsCard>
            {reports.length === 0 && (
              <ListRow
                title={t('nothing')}
                leading={<IconDisc icon={CircleCheck} tone="green" />}
              />
            )}
            {reports.slice(0, SHOWN_REPORT_COUNT).map(({resident, items}) => (
              <ListRow
                key={resident.id}
                title={resident.fullName}
                subtitle={summarizeItems(items)}
                leading={<ResidentAvatar resident={resident} size={40} />}
                onPress={handleOpen}
              />
            ))}
            <Column gap="small" style={styles.footer}>
              <AppText variant="caption" isCentered>
                {joinParts(
                  t('since', {time: formatDayTime(since)}),
                  reports.length > 0 && t('residentCount', {count: reports.length}),
                )}
              </AppText>
              <Button
                label={t('open')}
                icon={ClipboardList}
                variant={isMainAction ? 'primary' : 'secondary'}
                onPress={handleOpen}
              />
            </Column>
          </RowsCard>
        )}
      </DataView>
    </CaptionedGroup>
  );
};

const styles = StyleSheet.create({footer: {paddingVertical: spacing.small}});
