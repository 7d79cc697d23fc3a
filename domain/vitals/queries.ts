import type {FacilityScope, Query, ResidentScope} from '../store/query';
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
