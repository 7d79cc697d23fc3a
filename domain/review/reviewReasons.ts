import {compact, groupBy, orderBy, uniqBy} from 'es-toolkit';

import {type DoseSummary, listDosesInState} from '../doses/doseSummary';
import {formatMedicineName, type Prescription} from '../prescriptions/prescription';
import type {PrnEntry} from '../prn/prnEntry';
import type {ResultFile} from '../results/resultFile';
import {addDays, listDates, type LocalDate} from '../time/localDate';
import {getLocalDate} from '../time/zone';
import type {News2Score, News2Trend} from '../vitals/news2Score';
import type {VitalReading} from '../vitals/vitalReading';

/** Both windows are whole local days and include today. */
export const REVIEW_WINDOW_DAYS = 3;
export const REFUSAL_WINDOW_DAYS = 7;

const MIN_REFUSAL_COUNT = 3;
const MIN_PRN_DOSE_COUNT = 3;

export type ReviewReason = {residentId: string} & (
  | {kind: 'news2'; latest: News2Score; previous: News2Score | null}
  | {kind: 'abnormalVital'; reading: VitalReading}
  | {kind: 'refusals'; refusalCount: number}
  | {kind: 'frequentPrn'; prescriptionId: string; medicineName: string; doseCount: number}
  | {kind: 'newResult'; result: ResultFile}
  | {kind: 'courseEnding'; prescriptionId: string; medicineName: string; lastDate: LocalDate}
);

export const listNews2Reasons = (flaggedTrends: News2Trend[]): ReviewReason[] =>
  flaggedTrends.flatMap(({residentId, latest, previous}) =>
    latest ? {kind: 'news2', residentId, latest, previous} : [],
  );

/** Keeps each resident's newest abnormal reading of each type. */
export const listVitalReasons = (abnormalReadings: VitalReading[]): ReviewReason[] =>
  uniqBy(
    orderBy(abnormalReadings, ['takenAt'], ['desc']),
    ({residentId, type}) => `${residentId}_${type}`,
  ).map(reading => ({kind: 'abnormalVital', residentId: reading.residentId, reading}));

export const listRefusalReasons = (summaries: DoseSummary[], today: LocalDate): ReviewReason[] => {
  const dates = listDates(addDays(today, 1 - REFUSAL_WINDOW_DAYS), REFUSAL_WINDOW_DAYS);
  return summaries.flatMap(({id, days}) => {
    const refusalCount = dates.flatMap(date => listDosesInState(days, date, 'refused')).length;
    return refusalCount >= MIN_REFUSAL_COUNT
      ? {kind: 'refusals', residentId: id, refusalCount}
      : [];
  });
};

export const listPrnReasons = (givenEntries: PrnEntry[]): ReviewReason[] =>
  Object.values(groupBy(givenEntries, entry => entry.prescriptionId)).flatMap(entries => {
    const [entry] = entries;
    if (!entry || entries.length < MIN_PRN_DOSE_COUNT) {
      return [];
    }
    return {
      kind: 'frequentPrn',
      residentId: entry.residentId,
      prescriptionId: entry.prescriptionId,
      medicineName: formatMedicineName(entry),
      doseCount: entries.length,
    };
  });

export const listResultReasons = (results: ResultFile[]): ReviewReason[] =>
  results.map(result => ({kind: 'newResult', residentId: result.residentId, result}));

/** An order with both an end date and a dose count ends at the earlier of the two. */
export const listCourseReasons = (
  courses: Prescription[],
  today: LocalDate,
  timezone: string,
): ReviewReason[] =>
  uniqBy(courses, course => course.id).flatMap(course => {
    const lastDoseDate = course.lastDoseAt && getLocalDate(course.lastDoseAt, timezone);
    const [lastDate] = compact([course.endDate, lastDoseDate]).sort();
    if (!lastDate || lastDate < today) {
      return [];
    }
    return {
      kind: 'courseEnding',
      residentId: course.residentId,
      prescriptionId: course.id,
      medicineName: formatMedicineName(course),
      lastDate,
    };
  });
