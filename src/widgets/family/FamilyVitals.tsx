import {maxBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getVitalDeviation} from '../../../domain/family/vitalDeviation';
import {isolateText} from '../../../domain/text/isolate';
import {formatVitalNumber, formatVitalValue} from '../../../domain/vitals/formatVital';
import {
  type LatestVital,
  type LatestVitals,
  listLatestVitals,
} from '../../../domain/vitals/latestVitals';
import {useFormat} from '../../features/localisation/useFormat';
import {useLanguage} from '../../shared/hooks/useLanguage';
import {AppText} from '../../shared/ui/AppText';
import {CaptionedGroup, Card, RowsCard} from '../../shared/ui/Card';
import {Icon} from '../../shared/ui/Icon';
import {ListRow} from '../../shared/ui/ListRow';
import {VITAL_ICONS} from '../vitals/vitalIcons';

type VitalRowProps = {reading: LatestVital; time: string | null};

const VitalRow = ({reading, time}: VitalRowProps) => {
  const {t} = useTranslation('family');
  const {joinParts} = useFormat();
  const language = useLanguage();
  const deviation = getVitalDeviation(reading);
  const isRate = reading.type === 'pulse' || reading.type === 'resp';
  const value = isRate
    ? t('vitals.perMinute', {value: formatVitalNumber(reading, language)})
    : isolateText(formatVitalValue(reading, language));

  return (
    <View accessible>
      <ListRow
        title={t(`vitals.types.${reading.type}`)}
        titleVariant="large"
        subtitle={joinParts(deviation && t(`vitals.${deviation}`), time)}
        leading={<Icon icon={VITAL_ICONS[reading.type]} color={deviation ? 'amber' : 'violet'} />}
        trailing={
          <AppText variant="name" color={deviation ? 'amber' : 'ink'}>
            {value}
          </AppText>
        }
      />
    </View>
  );
};

type FamilyVitalsProps = {latestVitals: LatestVitals};

/** The caption gives the newest reading's time. An older reading shows its own. */
export const FamilyVitals = ({latestVitals}: FamilyVitalsProps) => {
  const {t} = useTranslation('family');
  const {addHomeTimeLabel, formatDayTime, joinParts} = useFormat();
  const readings = listLatestVitals(latestVitals);
  const newest = maxBy(readings, reading => reading.takenAt.getTime());

  if (!newest) {
    return (
      <CaptionedGroup caption={t('vitals.title')}>
        <Card>
          <AppText variant="large" color="muted" isCentered>
            {t('vitals.empty')}
          </AppText>
        </Card>
      </CaptionedGroup>
    );
  }

  const newestTime = formatDayTime(newest.takenAt);
  return (
    <CaptionedGroup caption={joinParts(t('vitals.title'), addHomeTimeLabel(newestTime))}>
      <RowsCard>
        {readings.map(reading => {
          const time = formatDayTime(reading.takenAt);
          return (
            <VitalRow
              key={reading.type}
              reading={reading}
              time={time === newestTime ? null : time}
            />
          );
        })}
      </RowsCard>
    </CaptionedGroup>
  );
};
