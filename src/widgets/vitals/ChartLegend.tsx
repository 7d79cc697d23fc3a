import type {LucideIcon} from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import Square from 'lucide-react-native/icons/square';
import Triangle from 'lucide-react-native/icons/triangle';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {formatDecimal} from '../../../domain/vitals/formatVital';
import {NORMAL_BANDS} from '../../../domain/vitals/normalBands';
import type {VitalType} from '../../../domain/vitals/vitalTypes';
import {useLanguage} from '../../shared/hooks/useLanguage';
import {colors, tints} from '../../shared/theme/colors';
import {spacing} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Row} from '../../shared/ui/Layout';

type LegendItemProps = {label: string; shape: LucideIcon; stroke: string; fill?: string};

const LegendItem = ({label, shape: Shape, stroke, fill = colors.card}: LegendItemProps) => (
  <Row gap="tiny" style={styles.item}>
    <View aria-hidden>
      <Shape size={14} strokeWidth={3} color={stroke} fill={fill} />
    </View>
    <AppText variant="caption">{label}</AppText>
  </Row>
);

type ChartLegendProps = {type: VitalType};

export const ChartLegend = ({type}: ChartLegendProps) => {
  const {t} = useTranslation('vitals');
  const language = useLanguage();
  const band = NORMAL_BANDS[type];

  if (!band) {
    return null;
  }
  const limits = {min: formatDecimal(band.min, language), max: formatDecimal(band.max, language)};
  return (
    <Row isWrapping style={styles.legend}>
      {type === 'bp' && (
        <>
          <LegendItem label={t('systolic')} shape={Circle} stroke={colors.blue} />
          <LegendItem label={t('diastolic')} shape={Square} stroke={colors.violet} />
        </>
      )}
      <LegendItem
        label={t(type === 'bp' ? 'chart.systolicBand' : 'chart.band', limits)}
        shape={Square}
        stroke={tints.green}
        fill={tints.green}
      />
      <LegendItem
        label={t('chart.outsideBand')}
        shape={Triangle}
        stroke={colors.red}
        fill={colors.red}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  legend: {justifyContent: 'center', rowGap: spacing.tiny},
  item: {maxWidth: '100%'},
});
