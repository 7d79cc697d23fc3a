import {maxBy, minBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type GestureResponderEvent, StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';

import type {ChartPeriod} from '../../../domain/vitals/chartScale';
import type {VitalType} from '../../../domain/vitals/vitalTypes';
import {useFormat} from '../../features/localisation/useFormat';
import type {DisplayedReading} from '../../features/vitals/queuedReadings';
import {useVitalText} from '../../features/vitals/useVitalText';
import {useServices} from '../../shared/ports/services';
import {colors} from '../../shared/theme/colors';
import {AppText} from '../../shared/ui/AppText';
import {Column} from '../../shared/ui/Layout';
import {ChartLegend} from './ChartLegend';
import {getPlotX, PLOT_HEIGHT, PLOT_PADDING} from './plotGeometry';
import {VitalPlot} from './VitalPlot';

type VitalChartProps = {
  type: VitalType;
  /** At least one, newest first. */
  readings: DisplayedReading[];
  period: ChartPeriod;
};

/** The plot with its spoken summary, its legend and the value nearest to a touch. */
export const VitalChart = ({type, readings, period}: VitalChartProps) => {
  const {t} = useTranslation('vitals');
  const {formatDayTime, joinParts} = useFormat();
  const {formatValue, formatFullValue} = useVitalText();
  const {DirectionView} = useServices().layoutDirection;
  const [width, setWidth] = useState(0);
  const [touchedId, setTouchedId] = useState<string>();
  const touched = readings.find(reading => reading.id === touchedId);

  const getX = (reading: DisplayedReading): number => getPlotX(reading.takenAt, period, width);

  const handleTouch = ({nativeEvent}: GestureResponderEvent) => {
    setTouchedId(minBy(readings, reading => Math.abs(getX(reading) - nativeEvent.locationX))?.id);
  };

  const [latest, lowest, highest] = [
    readings[0],
    minBy(readings, reading => reading.value1),
    maxBy(readings, reading => reading.value1),
  ].map(reading => reading && formatValue(reading));
  const summary = t('chart.summary', {
    type: t(`typeNames.${type}`),
    period: t('days', {count: period.dayCount}),
    readingCount: readings.length,
    abnormalCount: readings.filter(reading => reading.abnormal).length,
    latest,
    lowest,
    highest,
  });

  return (
    <Column gap="small">
      <View
        accessible
        role="img"
        aria-label={summary}
        style={styles.frame}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
      >
        <DirectionView direction="ltr">
          {width > 0 && <VitalPlot type={type} readings={readings} period={period} width={width} />}
        </DirectionView>
        {touched && (
          <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
            <Line
              x1={getX(touched)}
              x2={getX(touched)}
              y1={PLOT_PADDING.top}
              y2={PLOT_HEIGHT - PLOT_PADDING.bottom}
              stroke={colors.ink}
              strokeDasharray="4 4"
            />
          </Svg>
        )}
      </View>
      {touched ? (
        <AppText variant="label" color={touched.abnormal ? 'red' : 'ink'} isCentered>
          {joinParts(formatFullValue(touched), formatDayTime(touched.takenAt))}
        </AppText>
      ) : (
        <AppText variant="caption" isCentered>
          {t('chart.touchHint')}
        </AppText>
      )}
      <ChartLegend type={type} />
    </Column>
  );
};

// With box-only, a touch's locationX is relative to the frame and not to a shape inside it.
const styles = StyleSheet.create({
  frame: {height: PLOT_HEIGHT, overflow: 'hidden', pointerEvents: 'box-only'},
});
