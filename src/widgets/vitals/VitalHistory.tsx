import {type ReactNode, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Resident} from '../../../domain/residents/resident';
import {getLocalDate} from '../../../domain/time/zone';
import {CHART_DAY_COUNTS, getChartPeriod} from '../../../domain/vitals/chartScale';
import {VITAL_UNITS, type VitalType} from '../../../domain/vitals/vitalTypes';
import {useFacility, useToday} from '../../features/session/useSession';
import {useReadings} from '../../features/vitals/useReadings';
import {useVitalText} from '../../features/vitals/useVitalText';
import {spacing} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {LoadStatus} from '../../shared/ui/DataView';
import {Row} from '../../shared/ui/Layout';
import {buildOptions} from '../../shared/ui/option';
import {SegmentedControl} from '../../shared/ui/SegmentedControl';
import {ReadingsTable} from './ReadingsTable';
import {VitalChart} from './VitalChart';

type DayCount = (typeof CHART_DAY_COUNTS)[number];

/** Weight is taken weekly or monthly, so a week shows no trend. */
const getDefaultDayCount = (type: VitalType): DayCount => (type === 'weight' ? 90 : 7);

type VitalHistoryProps = {
  resident: Resident;
  type: VitalType;
  /** Shown between the chart and the table. */
  children: ReactNode;
};

export const VitalHistory = ({resident, type, children}: VitalHistoryProps) => {
  const {t} = useTranslation('vitals');
  const {formatUnit} = useVitalText();
  const {timezone} = useFacility();
  const today = useToday();
  const lastDate = resident.leftAt ? getLocalDate(resident.leftAt, timezone) : today;
  const [chosenDayCount, setChosenDayCount] = useState<DayCount>();
  const dayCount = chosenDayCount ?? getDefaultDayCount(type);
  const period = useMemo(
    () => getChartPeriod(lastDate, dayCount, timezone),
    [lastDate, dayCount, timezone],
  );
  const {source, readings} = useReadings(resident.id, type, period.from);
  const unstruckReadings = useMemo(() => readings.filter(reading => !reading.isStruck), [readings]);

  return (
    <>
      <Card>
        <Row isWrapping>
          <AppText role="heading" aria-level={2} variant="name" style={styles.title}>
            {`${t(`typeNames.${type}`)} (${formatUnit(VITAL_UNITS[type])})`}
          </AppText>
          <View style={styles.periods}>
            <SegmentedControl
              label={t('chart.period')}
              options={buildOptions(CHART_DAY_COUNTS, count => t('days', {count}))}
              value={dayCount}
              onChange={setChosenDayCount}
            />
          </View>
        </Row>
        <LoadStatus source={source} />
        {unstruckReadings.length > 0 && (
          <VitalChart type={type} readings={unstruckReadings} period={period} />
        )}
        {unstruckReadings.length === 0 && source.data !== undefined && (
          <AppText color="muted" isCentered style={styles.empty}>
            {t('chart.empty')}
          </AppText>
        )}
      </Card>
      {children}
      {readings.length > 0 && <ReadingsTable key={type} resident={resident} readings={readings} />}
    </>
  );
};

const styles = StyleSheet.create({
  title: {flexGrow: 100},
  periods: {flexGrow: 1, maxWidth: '100%'},
  empty: {paddingVertical: spacing.large},
});
