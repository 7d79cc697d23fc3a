import {memo} from 'react';
import Svg from 'react-native-svg';
import {
  VictoryArea,
  VictoryAxis,
  VictoryChart,
  VictoryLabel,
  VictoryLine,
  VictoryScatter,
} from 'victory-native';

import {formatLocalDate} from '../../../domain/time/formatDate';
import {getLocalDate} from '../../../domain/time/zone';
import {type ChartPeriod, listTimeTicks, listValueTicks} from '../../../domain/vitals/chartScale';
import {formatDecimal} from '../../../domain/vitals/formatVital';
import {NORMAL_BANDS} from '../../../domain/vitals/normalBands';
import type {VitalType} from '../../../domain/vitals/vitalTypes';
import {useFacility} from '../../features/session/useSession';
import type {DisplayedReading} from '../../features/vitals/queuedReadings';
import {useLanguage} from '../../shared/hooks/useLanguage';
import {colors, tints} from '../../shared/theme/colors';
import {fonts} from '../../shared/theme/typography';
import {getPlotX, PLOT_HEIGHT, PLOT_PADDING} from './plotGeometry';

const TIME_LABEL_WIDTH = 72;
const VALUE_LABEL_WIDTH = 30;
const LABEL_OFFSETS = {above: -10, below: 26};
const DAYS_PER_WEEK = 7;

type VitalPlotProps = {
  type: VitalType;
  /** At least one, newest first. */
  readings: DisplayedReading[];
  period: ChartPeriod;
  width: number;
};

const buildPoint = (reading: DisplayedReading) => ({
  x: reading.takenAt.getTime(),
  y: reading.value1,
});

/** Memoized, because the chart around it renders on every move of a finger. */
export const VitalPlot = memo(({type, readings, period, width}: VitalPlotProps) => {
  const {timezone} = useFacility();
  const language = useLanguage();
  const band = NORMAL_BANDS[type];
  const abnormalReadings = readings.filter(reading => reading.abnormal);
  const points = readings.map(buildPoint);
  const diastolicPoints = readings.flatMap(reading =>
    reading.value2 === null ? [] : {...buildPoint(reading), y: reading.value2},
  );

  const timeDomain: [number, number] = [period.from.getTime(), period.to.getTime()];
  const timeTicks = listTimeTicks(period, Math.ceil(width / TIME_LABEL_WIDTH) - 1, timezone);
  const valueTicks = listValueTicks(
    type,
    [...points, ...diastolicPoints].map(point => point.y),
  );

  const formatTimeTick = (epochMs: number): string => {
    const date = getLocalDate(new Date(epochMs), timezone);
    // On a phone, SVG text is laid out letter by letter, which would break Arabic words.
    if (language === 'ar') {
      return `${Number(date.slice(8))}/${Number(date.slice(5, 7))}`;
    }
    return formatLocalDate(
      date,
      language,
      period.dayCount > DAYS_PER_WEEK ? 'dayMonth' : 'weekdayDay',
    );
  };

  // A label is left out where it would overlap that of the next abnormal reading.
  const abnormalPoints = abnormalReadings.map((reading, index) => {
    const next = abnormalReadings[index - 1];
    const gap = next
      ? getPlotX(next.takenAt, period, width) - getPlotX(reading.takenAt, period, width)
      : Infinity;
    const label = gap >= VALUE_LABEL_WIDTH ? formatDecimal(reading.value1, language) : undefined;
    const isLow = band !== null && reading.value1 < band.min;
    return {...buildPoint(reading), label, labelOffset: LABEL_OFFSETS[isLow ? 'below' : 'above']};
  });

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <VictoryChart
        standalone={false}
        width={width}
        height={PLOT_HEIGHT}
        padding={PLOT_PADDING}
        domain={{x: timeDomain, y: [Math.min(...valueTicks), Math.max(...valueTicks)]}}
      >
        {band && (
          <VictoryArea
            data={timeDomain.map(x => ({x, y: band.max, y0: band.min}))}
            style={plotStyles.band}
          />
        )}
        <VictoryAxis
          dependentAxis
          crossAxis={false}
          tickValues={valueTicks}
          tickFormat={(value: number) => String(value)}
          style={plotStyles.valueAxis}
        />
        <VictoryAxis
          tickValues={timeTicks.map(tick => tick.getTime())}
          tickFormat={formatTimeTick}
          style={plotStyles.timeAxis}
        />
        {diastolicPoints.length > 1 && (
          <VictoryLine data={diastolicPoints} style={plotStyles.diastolicLine} />
        )}
        {points.length > 1 && <VictoryLine data={points} style={plotStyles.line} />}
        <VictoryScatter
          data={diastolicPoints}
          symbol="square"
          size={3}
          style={plotStyles.diastolicPoint}
        />
        <VictoryScatter
          data={readings.filter(reading => !reading.abnormal).map(buildPoint)}
          size={4}
          style={plotStyles.point}
        />
        <VictoryScatter
          data={abnormalPoints}
          symbol="triangleUp"
          labelComponent={<VictoryLabel dy={({datum}) => datum.labelOffset} />}
          size={6}
          style={plotStyles.abnormalPoint}
        />
      </VictoryChart>
    </Svg>
  );
});

const tickLabels = {fontFamily: fonts.regular, fontSize: 13, fill: colors.muted, padding: 8};

const plotStyles = {
  band: {data: {fill: tints.green, fillOpacity: 0.7}},
  valueAxis: {axis: {stroke: 'none'}, grid: {stroke: colors.track}, tickLabels},
  timeAxis: {axis: {stroke: 'none'}, tickLabels},
  line: {data: {stroke: colors.blue, strokeWidth: 2}},
  diastolicLine: {data: {stroke: colors.violet, strokeWidth: 2}},
  point: {data: {fill: colors.card, stroke: colors.blue, strokeWidth: 2}},
  diastolicPoint: {data: {fill: colors.card, stroke: colors.violet, strokeWidth: 2}},
  abnormalPoint: {
    data: {fill: colors.red, stroke: colors.red, strokeWidth: 2},
    labels: {fontFamily: fonts.bold, fontSize: 14, fill: colors.red},
  },
};
