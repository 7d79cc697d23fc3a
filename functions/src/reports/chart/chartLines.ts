import {sortBy} from 'es-toolkit';

import {isReplacedByFirstDose} from '../../../../domain/doses/doseGeneration';
import type {FacilityTimes} from '../../../../domain/facility/facility';
import {
  hasCourseEnded,
  type Medicine,
  type Prescription,
} from '../../../../domain/prescriptions/prescription';
import {isDoseDay, listDailyTimes} from '../../../../domain/prescriptions/regimen';
import type {PrnEntry} from '../../../../domain/prn/prnEntry';
import type {Period} from '../../../../domain/reports/period';
import type {LocalDate, LocalTime} from '../../../../domain/time/localDate';
import {getInstant, getLocalDate} from '../../../../domain/time/zone';
import type {PrintedDose} from '../doses/loadDoses';

export type ChartRecords = {doses: PrintedDose[]; prnEntries: PrnEntry[]; orders: Prescription[]};

export type ChartContext = {facility: FacilityTimes; period: Period; now: Date};

/** One row of the grid. A change of dose or time starts a new one. */
export type ChartLine = {
  prescriptionId: string;
  medicine: Omit<Medicine, 'instructions'>;
  /** Null for a PRN order. */
  time: LocalTime | null;
  doses: PrintedDose[];
  prnEntries: PrnEntry[];
  /** Null if no current order has this dose and time. */
  order: Prescription | null;
};

/** Keeps the active orders that can still have a dose in the period. */
export const selectCurrentOrders = (
  orders: Prescription[],
  {facility, period, now}: ChartContext,
): Prescription[] => {
  const earliestTime = now > period.from ? now : period.from;
  return orders.filter(
    order =>
      now < period.to &&
      order.startDate <= period.lastDate &&
      !hasCourseEnded(order, earliestTime, facility.timezone),
  );
};

export const getMedicineKey = ({
  prescriptionId,
  medicine: {drug, strength, dose, route},
}: Pick<ChartLine, 'prescriptionId' | 'medicine'>): string =>
  JSON.stringify([drug.toLowerCase(), prescriptionId, strength, dose, route]);

export const buildChartLines = (
  {doses, prnEntries, orders}: ChartRecords,
  {facility}: ChartContext,
): ChartLine[] => {
  const linesByKey = new Map<string, ChartLine>();
  const getLine = (
    prescriptionId: string,
    medicine: ChartLine['medicine'],
    time: LocalTime | null,
  ): ChartLine => {
    const key = `${getMedicineKey({prescriptionId, medicine})}${time}`;
    const emptyLine = {prescriptionId, medicine, time, doses: [], prnEntries: [], order: null};
    const line = linesByKey.get(key) ?? emptyLine;
    linesByKey.set(key, line);
    return line;
  };

  for (const dose of doses) {
    getLine(dose.prescriptionId, dose, dose.localTime).doses.push(dose);
  }
  for (const entry of prnEntries.filter(({retractedAt}) => retractedAt === null)) {
    getLine(entry.prescriptionId, entry, null).prnEntries.push(entry);
  }
  for (const order of orders) {
    const times = listDailyTimes(order, facility.slotTimes).map(({time}) => time);
    for (const time of order.prn ? [null] : times) {
      getLine(order.id, order, time).order = order;
    }
  }
  return sortBy([...linesByKey.values()], [getMedicineKey, line => line.time ?? '']);
};

/**
 * Tells whether the line's order calls for a dose on `date` that has no document. Doses are
 * generated only a week ahead, and today's are complete as stored.
 */
export const isPlanned = (
  {order, time}: ChartLine,
  date: LocalDate,
  {facility, now}: ChartContext,
): boolean => {
  const today = getLocalDate(now, facility.timezone);
  if (!order || !isDoseDay(order, date)) {
    return false;
  }
  if (time === null) {
    return date >= today;
  }
  const scheduledAt = getInstant(date, time, facility.timezone);
  return (
    date > today &&
    (!order.lastDoseAt || scheduledAt <= order.lastDoseAt) &&
    !isReplacedByFirstDose(order, scheduledAt, facility)
  );
};
