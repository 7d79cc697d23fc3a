import type {Period} from '../../../../domain/reports/period';
import {getElapsedMs} from '../../../../domain/time/duration';
import {countDaysBetween, listDates} from '../../../../domain/time/localDate';
import {getInstant, getStartOfDay} from '../../../../domain/time/zone';
import {listValueTicks} from '../../../../domain/vitals/chartScale';
import {formatDecimal} from '../../../../domain/vitals/formatVital';
import {NORMAL_BANDS} from '../../../../domain/vitals/normalBands';
import type {VitalReading} from '../../../../domain/vitals/vitalReading';
import {VITAL_TYPES, VITAL_UNITS} from '../../../../domain/vitals/vitalTypes';
import type {Chart, ChartPoint} from '../../pdf/chart';
import type {Wording} from '../../wording/createWording';

const HOUR_TICKS = ['00:00', '06:00', '12:00', '18:00'];
const MAX_DATE_TICK_COUNT = 5;

const getPosition = ({from, to}: Period, instant: Date): number =>
  getElapsedMs(from, instant) / getElapsedMs(from, to);

const listTimeTicks = ({timezone, formatDate}: Wording, period: Period): Chart['timeTicks'] => {
  const dayCount = countDaysBetween(period.firstDate, period.lastDate) + 1;
  if (dayCount === 1) {
    return HOUR_TICKS.map(time => ({
      position: getPosition(period, getInstant(period.firstDate, time, timezone)),
      label: time,
    }));
  }
  const dayStep = Math.ceil(dayCount / MAX_DATE_TICK_COUNT);
  return listDates(period.firstDate, dayCount)
    .filter((_, index) => index % dayStep === 0)
    .map(date => ({
      position: getPosition(period, getStartOfDay(date, timezone)),
      label: formatDate(date, 'dayMonth'),
    }));
};

/** Returns one series, or two for blood pressure. */
const buildSeries = (readings: VitalReading[], period: Period): ChartPoint[][] =>
  (['value1', 'value2'] as const)
    .map(field =>
      readings.flatMap(reading => {
        const value = reading[field];
        const isHighlighted = reading.abnormal && field === 'value1';
        const position = getPosition(period, reading.takenAt);
        return value === null ? [] : {position, value, isHighlighted};
      }),
    )
    .filter(points => points.length > 0);

/** Returns a chart for each type that has an unstruck reading. */
export const buildVitalCharts = (
  wording: Wording,
  readings: VitalReading[],
  period: Period,
): Chart[] => {
  const timeTicks = listTimeTicks(wording, period);
  return VITAL_TYPES.flatMap((type): Chart | [] => {
    const series = buildSeries(
      readings.filter(reading => reading.type === type && !reading.isStruck),
      period,
    );
    const values = series.flat().map(point => point.value);
    if (values.length === 0) {
      return [];
    }
    return {
      title: wording.joinParts(wording.terms.vitals.types[type], VITAL_UNITS[type]),
      series,
      band: NORMAL_BANDS[type],
      valueTicks: listValueTicks(type, values),
      timeTicks,
      formatValue: value => formatDecimal(value, wording.language),
    };
  });
};
