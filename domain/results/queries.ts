import type {FacilityScope, Query, ResidentScope} from '../store/query';
import {RESULT_FILES, type ResultFile} from './resultFile';

export const queryResults = ({facilityId, residentId}: ResidentScope): Query<ResultFile> => ({
  collection: RESULT_FILES,
  filters: [
    ['facilityId', '==', facilityId],
    ['residentId', '==', residentId],
  ],
  orderBy: [['resultDate', 'desc']],
});

export const querySharedResults = (scope: ResidentScope): Query<ResultFile> => {
  const query = queryResults(scope);
  return {...query, filters: [...query.filters, ['sharedWithFamily', '==', true]]};
};

/** The facility's results that were uploaded at or after `since`, newest first. */
export const queryRecentResults = (
  {facilityId}: FacilityScope,
  since: Date,
): Query<ResultFile> => ({
  collection: RESULT_FILES,
  filters: [
    ['facilityId', '==', facilityId],
    ['createdAt', '>=', since],
  ],
  orderBy: [['createdAt', 'desc']],
});
