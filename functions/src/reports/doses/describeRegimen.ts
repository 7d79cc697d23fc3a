import type {SlotTimes} from '../../../../domain/facility/slots';
import type {Prescription} from '../../../../domain/prescriptions/prescription';
import {listDailyTimes} from '../../../../domain/prescriptions/regimen';
import {addDays, type LocalDate} from '../../../../domain/time/localDate';
import type {Wording} from '../../wording/createWording';

/** Adding an ISO weekday to this Sunday gives a date with that weekday. */
const REFERENCE_SUNDAY: LocalDate = '2023-12-31';

const describePrnLimits = (
  {terms, interpolate, joinParts}: Wording,
  {indication, minIntervalHours, maxPerDay}: Prescription,
): string => {
  const {frequencies, words} = terms.prescriptions;
  return joinParts(
    frequencies.prn,
    indication && interpolate(words.indication, {indication}),
    minIntervalHours !== null && interpolate(words.minInterval, {hours: minIntervalHours}),
    maxPerDay !== null && interpolate(words.maxPerDay, {maximum: maxPerDay}),
  );
};

/** Says on which days an order is given, or for a PRN order within which limits. */
export const describeFrequency = (wording: Wording, order: Prescription): string => {
  const {terms, interpolate, joinList, formatDate} = wording;
  const {frequencies, words} = terms.prescriptions;
  if (order.prn) {
    return describePrnLimits(wording, order);
  }
  if (order.doseCount === 1) {
    return frequencies.once;
  }
  if (order.weekdays) {
    const dates = order.weekdays.toSorted().map(weekday => addDays(REFERENCE_SUNDAY, weekday));
    const days = joinList(dates.map(date => formatDate(date, 'weekday')));
    return interpolate(words.weekdays, {days});
  }
  return order.everyDays && order.everyDays > 1
    ? interpolate(terms.pdf.everyDays, {dayCount: order.everyDays})
    : frequencies.daily;
};

export const describeRegimen = (
  wording: Wording,
  order: Prescription,
  slotTimes: SlotTimes,
): string => {
  const times = listDailyTimes(order, slotTimes).map(({time}) => time);
  return wording.joinParts(describeFrequency(wording, order), ...times);
};

export const describeDuration = (
  {terms, interpolate, joinParts, formatDate, formatInstant}: Wording,
  {startDate, endDate, lastDoseAt}: Prescription,
): string => {
  const {from, until} = terms.prescriptions.words;
  const end = lastDoseAt ? formatInstant(lastDoseAt) : endDate && formatDate(endDate);
  return joinParts(
    interpolate(from, {date: formatDate(startDate)}),
    end && interpolate(until, {date: end}),
  );
};
