import {DOSE_EVENTS, type DoseEvent} from '../doses/dose';
import {type Note, NOTES} from '../notes/note';
import type {PrnEntry} from '../prn/prnEntry';
import {queryResidentPrnEntries} from '../prn/queries';
import type {FacilityScope, Query, ResidentScope} from '../store/query';
import {VITAL_READINGS, type VitalReading} from '../vitals/vitalReading';
import type {Period} from './period';

export const queryFacilityDosesInPeriod = ({
  facilityId,
  firstDate,
  lastDate,
}: FacilityScope & Period): Query<DoseEvent> => ({
  collection: DOSE_EVENTS,
  filters: [
    ['facilityId', '==', facilityId],
    ['localDate', '>=', firstDate],
    ['localDate', '<=', lastDate],
  ],
  orderBy: [['localDate', 'asc']],
});

export const queryDosesInPeriod = (scope: ResidentScope & Period): Query<DoseEvent> => {
  const query = queryFacilityDosesInPeriod(scope);
  return {...query, filters: [...query.filters, ['residentId', '==', scope.residentId]]};
};

export const queryPrnEntriesInPeriod = (scope: ResidentScope & Period): Query<PrnEntry> => {
  const query = queryResidentPrnEntries(scope);
  return {...query, filters: [...query.filters, ['at', '<', scope.to]]};
};

export const queryFacilityReadingsInPeriod = ({
  facilityId,
  from,
  to,
}: FacilityScope & Period): Query<VitalReading> => ({
  collection: VITAL_READINGS,
  filters: [
    ['facilityId', '==', facilityId],
    ['takenAt', '>=', from],
    ['takenAt', '<', to],
  ],
});

export const queryFacilityNotesInPeriod = ({
  facilityId,
  from,
  to,
}: FacilityScope & Period): Query<Note> => ({
  collection: NOTES,
  filters: [
    ['facilityId', '==', facilityId],
    ['createdAt', '>=', from],
    ['createdAt', '<', to],
  ],
  orderBy: [['createdAt', 'desc']],
});
