import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {LatestVital, LatestVitals} from '../../../domain/vitals/latestVitals';
import {VITAL_TYPES, type VitalType} from '../../../domain/vitals/vitalTypes';
import {useFormat} from '../../features/localisation/useFormat';
import {useVitalText} from '../../features/vitals/useVitalText';
import {colors} from '../../shared/theme/colors';
import {radii, spacing} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Icon} from '../../shared/ui/Icon';
import {Row} from '../../shared/ui/Layout';
import {Tappable} from '../../shared/ui/Tappable';

const NO_VALUE = '–';

/** Staff read these without a unit, and a tile is narrow. */
const UNITLESS_TYPES: VitalType[] = ['bp', 'pulse', 'resp'];

type VitalTileProps = {
  type: VitalType;
  reading: LatestVital | undefined;
  isSelected: boolean;
  onPress: () => void;
};

const VitalTile = ({type, reading, isSelected, onPress}: VitalTileProps) => {
  const {t} = useTranslation('vitals');
  const {formatTimeOrDay, formatDayTime, joinParts} = useFormat();
  const {formatNumber, formatValue, formatReading} = useVitalText();
  const isAbnormal = reading?.abnormal ?? false;
  const formatTileValue = UNITLESS_TYPES.includes(type) ? formatNumber : formatValue;

  return (
    <Tappable
      role="radio"
      aria-checked={isSelected}
      aria-label={
        reading
          ? joinParts(
              formatReading(reading),
              isAbnormal && t('abnormal'),
              formatDayTime(reading.takenAt),
            )
          : t(`types.${type}`)
      }
      style={[styles.tile, isSelected && (isAbnormal ? styles.selectedAbnormal : styles.selected)]}
      onPress={onPress}
    >
      <AppText variant="caption">{t(`types.${type}`)}</AppText>
      <Row gap="tiny">
        <AppText variant="name" color={isAbnormal ? 'red' : 'ink'}>
          {reading ? formatTileValue(reading) : NO_VALUE}
        </AppText>
        {isAbnormal && <Icon icon={TriangleAlert} color="red" size={16} />}
      </Row>
      {reading && (
        <AppText variant="tab" color="muted">
          {formatTimeOrDay(reading.takenAt)}
        </AppText>
      )}
    </Tappable>
  );
};

type LatestVitalTilesProps = {
  latestVitals: LatestVitals;
  selectedType: VitalType;
  onSelect: (type: VitalType) => void;
};

/** The newest value of each type. The selected tile chooses the chart. */
export const LatestVitalTiles = ({latestVitals, selectedType, onSelect}: LatestVitalTilesProps) => {
  const {t} = useTranslation('vitals');
  return (
    <Row role="radiogroup" aria-label={t('latest')} gap="small" isWrapping style={styles.grid}>
      {VITAL_TYPES.map(type => (
        <VitalTile
          key={type}
          type={type}
          reading={latestVitals[type]}
          isSelected={type === selectedType}
          onPress={() => onSelect(type)}
        />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  grid: {alignItems: 'stretch'},
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'flex-start',
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.small,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
  },
  selected: {borderColor: colors.blue},
  selectedAbnormal: {borderColor: colors.red},
});
