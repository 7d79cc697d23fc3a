import {upperFirst} from 'es-toolkit';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Resident} from '../../../domain/residents/resident';
import {useFormat} from '../../features/localisation/useFormat';
import {useHasRight, useMember} from '../../features/session/useSession';
import type {DisplayedReading} from '../../features/vitals/queuedReadings';
import {useVitalText} from '../../features/vitals/useVitalText';
import {colors} from '../../shared/theme/colors';
import {spacing} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Badge} from '../../shared/ui/Badge';
import {Button, IconButton} from '../../shared/ui/Button';
import {CaptionedGroup, Card} from '../../shared/ui/Card';
import {Row} from '../../shared/ui/Layout';
import {PendingBadge} from '../residents/PendingBadge';
import {StrikeReadingSheet} from './StrikeReadingSheet';

const PAGE_SIZE = 10;

type ReadingRowProps = {reading: DisplayedReading; onStrike: (() => void) | undefined};

const ReadingRow = ({reading, onStrike}: ReadingRowProps) => {
  const {t} = useTranslation(['vitals', 'residents']);
  const {formatDayTime, joinParts} = useFormat();
  const {formatValue, formatFullValue, formatStrikeMark} = useVitalText();
  const time = formatDayTime(reading.takenAt);
  const isFlagged = reading.abnormal && !reading.isStruck;

  return (
    <Row role="row" gap="small" isWrapping style={styles.row}>
      <View role="cell" accessible style={styles.timeCell}>
        <AppText>{upperFirst(time)}</AppText>
        <AppText variant="caption">
          {joinParts(
            reading.byMemberName,
            reading.firstRecordedByName &&
              t('residents:firstRecordedBy', {name: reading.firstRecordedByName}),
          )}
        </AppText>
      </View>
      <Row role="cell" gap="none" style={styles.valueCell}>
        <Row accessible gap="small" isFilling isWrapping style={styles.value}>
          <AppText
            variant="strong"
            color={isFlagged ? 'red' : 'ink'}
            style={reading.isStruck && styles.struck}
          >
            {formatFullValue(reading)}
          </AppText>
          {isFlagged && <Badge label={t('abnormal')} tone="red" icon={TriangleAlert} />}
          {reading.isStruck && (
            <AppText variant="caption">{formatStrikeMark(reading.strikeReason)}</AppText>
          )}
          {reading.isPending && <PendingBadge />}
        </Row>
        {onStrike && (
          <IconButton
            label={t('strike.open', {value: formatValue(reading), time})}
            icon={Strikethrough}
            color="muted"
            onPress={onStrike}
          />
        )}
      </Row>
    </Row>
  );
};

type ReadingsTableProps = {resident: Resident; readings: DisplayedReading[]};

export const ReadingsTable = ({resident, readings}: ReadingsTableProps) => {
  const {t} = useTranslation(['vitals', 'common']);
  const {addHomeTimeLabel} = useFormat();
  const member = useMember();
  const canLogVitals = useHasRight('logVitals') && resident.status === 'active';
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const [readingToStrike, setReadingToStrike] = useState<DisplayedReading | null>(null);

  const canStrike = (reading: DisplayedReading): boolean =>
    canLogVitals && reading.byMemberId === member.id && !reading.isStruck;

  return (
    <CaptionedGroup caption={addHomeTimeLabel(t('table'))}>
      <Card style={styles.card}>
        <View role="table" aria-label={t('table')} style={styles.table}>
          {readings.slice(0, rowCount).map(reading => (
            <ReadingRow
              key={reading.id}
              reading={reading}
              onStrike={canStrike(reading) ? () => setReadingToStrike(reading) : undefined}
            />
          ))}
        </View>
        {readings.length > rowCount && (
          <Button
            label={t('common:showMore')}
            variant="link"
            onPress={() => setRowCount(rowCount * 2)}
          />
        )}
      </Card>
      {readingToStrike && (
        <StrikeReadingSheet reading={readingToStrike} onClose={() => setReadingToStrike(null)} />
      )}
    </CaptionedGroup>
  );
};

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.small},
  table: {gap: 1, backgroundColor: colors.field},
  row: {paddingVertical: spacing.small, backgroundColor: colors.card},
  timeCell: {flexGrow: 1, flexShrink: 1, flexBasis: 125},
  valueCell: {flexGrow: 2, flexShrink: 1, flexBasis: 170},
  value: {rowGap: spacing.tiny},
  struck: {textDecorationLine: 'line-through'},
});
