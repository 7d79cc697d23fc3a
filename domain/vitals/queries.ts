import type {FacilityScope, Query, ResidentScope} from '../store/query';
import {NEWS2_SCORES, NEWS2_TRENDS, type News2Score, type News2Trend} from './news2Score';
import {VITAL_READINGS, type VitalReading} from './vitalReading';
import type {VitalType} from './vitalTypes';

/** Every type, oldest first, struck readings included. `to` is exclusive. */
export const queryReadingsInPeriod = ({
  facilityId,
  residentId,
  from,
  to,
}: ResidentScope & {from: Date; to: Date}): Query<VitalReading> => ({
  collection: VITAL_READINGS,
  filters: [
    ['facilityId', '==', facilityId],
    ['residentId', '==', residentId],
    ['takenAt', '>=', from],
    ['takenAt', '<', to],
  ],
  orderBy: [['takenAt', 'asc']],
});

/** Newest first, struck readings included. */
export const queryReadingsOfType = ({
  facilityId,
  residentId,
  type,
  since,
}: ResidentScope & {type: VitalType; since: Date}): Query<VitalReading> => ({
  collection: VITAL_READINGS,
  filters: [
    ['facilityId', '==', facilityId],
    ['residentId', '==', residentId],
    ['type', '==', type],
    ['takenAt', '>=', since],
  ],
  orderBy: [['takenAt', 'desc']],
});

/** The facility's unstruck abnormal readings, newest first. */
export const queryAbnormalReadings = ({
  facilityId,
  since,
}: FacilityScope & {since: Date}): Query<VitalReading> => ({
  collection: VITAL_READINGS,
  filters: [
    ['facilityId', '==', facilityId],
    ['abnormal', '==', true],
    ['isStruck', '==', false],
    ['takenAt', '>=', since],
  ],
  orderBy: [['takenAt', 'desc']],
});

export const queryUnstruckReadings = ({
  facilityId,
  residentId,
  type,
}: ResidentScope & {type: VitalType}): Query<VitalReading> => ({
  collection: VITAL_READINGS,
  filters: [
    ['facilityId', '==', facilityId],
    ['residentId', '==', residentId],
    ['type', '==', type],
    ['isStruck', '==', false],
  ],
  orderBy: [['takenAt', 'desc']],
});

export const queryCompleteScores = ({
  facilityId,
  residentId,
}: ResidentScope): Query<News2Score> => ({
  collection: NEWS2_SCORES,
  filters: [
    ['facilityId', '==', facilityId],
    ['residentId', '==', residentId],
    ['isComplete', '==', true],
  ],
  orderBy: [['takenAt', 'desc']],
});

/** The newest set, complete or not. */
export const queryNewestScore = ({facilityId, residentId}: ResidentScope): Query<News2Score> => ({
  collection: NEWS2_SCORES,
  filters: [
    ['facilityId', '==', facilityId],
    ['residentId', '==', residentId],
  ],
  orderBy: [['takenAt', 'desc']],
  limit: 1,
});

export const queryScoresWithReading = ({
  facilityId,
  readingId,
}: FacilityScope & {readingId: string}): Query<News2Score> => ({
  collection: NEWS2_SCORES,
  filters: [
    ['facilityId', '==', facilityId],
    ['readingIds', 'array-contains', readingId],
  ],
});

/** A query instead of a document read, because a resident without scores has no trend. */
export const queryResidentTrend = ({facilityId, residentId}: ResidentScope): Query<News2Trend> => ({
  collection: NEWS2_TRENDS,
  filters: [
    ['facilityId', '==', facilityId],
    ['residentId', '==', residentId],
  ],
});

export const queryFlaggedTrends = ({
  facilityId,
  since,
}: FacilityScope & {since: Date}): Query<News2Trend> => ({
  collection: NEWS2_TRENDS,
  filters: [
    ['facilityId', '==', facilityId],
    ['flaggedAt', '>=', since],
  ],
  orderBy: [['flaggedAt', 'desc']],
});
