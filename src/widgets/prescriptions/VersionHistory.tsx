import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Prescription} from '../../../domain/prescriptions/prescription';
import {usePrescriptionVersions} from '../../features/api/prescriptionsApi';
import {useFormat} from '../../features/localisation/useFormat';
import {spacing} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {CaptionedGroup, RowsCard} from '../../shared/ui/Card';
import {DataView} from '../../shared/ui/DataView';
import {ListRow} from '../../shared/ui/ListRow';
import {ShowMoreButton} from '../../shared/ui/ShowMoreButton';
import {useDoseText} from '../medication/useDoseText';
import {useOrderText} from './useOrderText';

type VersionRowProps = {version: Prescription; previous: Prescription | undefined};

const VersionRow = ({version, previous}: VersionRowProps) => {
  const {t} = useTranslation('prescriptions');
  const {formatDate, formatDayTime, joinParts} = useFormat();
  const {formatName, formatDirections} = useDoseText();
  const {formatRegimen} = useOrderText();

  const describeOrder = (order: Prescription): string[] => [
    formatName(order),
    formatDirections(order),
    formatRegimen(order),
    t('words.from', {date: formatDate(order.startDate)}),
    order.unitsPerDose === null ? '' : t('words.controlled', {units: order.unitsPerDose}),
  ];
  const previousLines = previous ? describeOrder(previous) : [];
  const changes = describeOrder(version).flatMap((line, index) => {
    const previousLine = previousLines[index] ?? '';
    if (line === previousLine) {
      return [];
    }
    return previousLine ? t('history.change', {before: previousLine, after: line}) : line;
  });

  return (
    <View style={styles.row}>
      <AppText variant="strong">
        {t(version.version === 1 ? 'history.prescribed' : 'history.changed')}
      </AppText>
      <AppText variant="caption">
        {joinParts(version.prescribedByName, formatDayTime(version.orderedAt))}
      </AppText>
      {changes.map(change => (
        <AppText key={change}>{change}</AppText>
      ))}
      {version.overrideReason ? (
        <AppText color="amber">{t('warnings.override', {reason: version.overrideReason})}</AppText>
      ) : null}
    </View>
  );
};

type VersionHistoryProps = {prescription: Prescription};

/** Who changed what, and when, newest first. */
export const VersionHistory = ({prescription}: VersionHistoryProps) => {
  const {t} = useTranslation('prescriptions');
  const {formatDayTime, joinParts} = useFormat();
  const pages = usePrescriptionVersions(prescription.id);
  const {stoppedAt, stoppedByName, stopReason} = prescription;

  return (
    <CaptionedGroup caption={t('history.title')}>
      <DataView source={pages}>
        {versions => (
          <RowsCard>
            {stoppedAt && (
              <ListRow
                title={t('stopped')}
                subtitle={joinParts(stoppedByName, formatDayTime(stoppedAt), stopReason)}
              />
            )}
            {versions.map((version, index) => (
              <VersionRow key={version.id} version={version} previous={versions[index + 1]} />
            ))}
          </RowsCard>
        )}
      </DataView>
      <ShowMoreButton pages={pages} />
    </CaptionedGroup>
  );
};

const styles = StyleSheet.create({row: {paddingVertical: spacing.small}});
