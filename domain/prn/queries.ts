import type {PrescriptionScope} from '../prescriptions/prescription';
import type {FacilityScope, Query, ResidentScope} from '../store/query';
import type {LocalDate} from '../time/localDate';
import {PRN_ENTRIES, type PrnEntry} from './prnEntry';

export const queryPrnEntriesOfDate = ({
  facilityId,
  localDate,
}: FacilityScope & {localDate: LocalDate}): Query<PrnEntry> => ({
  collection: PRN_ENTRIES,
  filters: [
    ['facilityId', '==', facilityId],
    ['localDate', '==', localDate],
  ],
});

export const queryResidentPrnEntries = ({
  facilityId,
  residentId,
  from,
}: ResidentScope & {from: Date}): Query<PrnEntry> => ({
  collection: PRN_ENTRIES,
  filters: [
    ['facilityId', '==', facilityId],
    ['residentId', '==', residentId],
    ['at', '>=', from],
  ],
  orderBy: [['at', 'asc']],
});

export const queryLastPrnEntry = ({
  facilityId,
  prescriptionId,
}: PrescriptionScope): Query<PrnEntry> => ({
  collection: PRN_ENTRIES,
  filters: [
    ['facilityId', '==', facilityId],
    ['prescriptionId', '==', prescriptionId],
    ['retractedAt', '==', null],
  ],
  orderBy: [['at', 'desc']],
  limit: 1,
});

export const queryOrderPrnEntries = ({
  since,
  ...scope
}: PrescriptionScope & {since: Date}): Query<PrnEntry> => {
  const {collection, filters, orderBy} = queryLastPrnEntry(scope);
  return {collection, orderBy, filters: [...filters, ['at', '>=', since]]};
};
