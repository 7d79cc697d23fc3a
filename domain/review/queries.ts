import {type Prescription, PRESCRIPTIONS} from '../prescriptions/prescription';
import {PRN_ENTRIES, type PrnEntry} from '../prn/prnEntry';
import type {FacilityScope, Query} from '../store/query';
import type {LocalDate} from '../time/localDate';

/** Active orders whose `endDate` lies in the period. `toDate` is exclusive. */
export const queryCoursesByEndDate = ({
  facilityId,
  fromDate,
  toDate,
}: FacilityScope & {fromDate: LocalDate; toDate: LocalDate}): Query<Prescription> => ({
  collection: PRESCRIPTIONS,
  filters: [
    ['facilityId', '==', facilityId],
    ['status', '==', 'active'],
    ['endDate', '>=', fromDate],
    ['endDate', '<', toDate],
  ],
});

/** Active orders limited by a dose count, whose last dose lies in the period. `to` is exclusive. */
export const queryCoursesByLastDose = ({
  facilityId,
  from,
  to,
}: FacilityScope & {from: Date; to: Date}): Query<Prescription> => ({
  collection: PRESCRIPTIONS,
  filters: [
    ['facilityId', '==', facilityId],
    ['status', '==', 'active'],
    ['lastDoseAt', '>=', from],
    ['lastDoseAt', '<', to],
  ],
});

export const queryGivenPrnEntries = ({
  facilityId,
  since,
}: FacilityScope & {since: Date}): Query<PrnEntry> => ({
  collection: PRN_ENTRIES,
  filters: [
    ['facilityId', '==', facilityId],
    ['retractedAt', '==', null],
    ['at', '>=', since],
  ],
});
