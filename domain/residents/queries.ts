import type {FacilityScope, Query} from '../store/query';
import {
  FORMER_STATUSES,
  type Resident,
  RESIDENT_CARDS,
  type ResidentCard,
  RESIDENTS,
} from './resident';

export const queryActiveResidents = ({facilityId}: FacilityScope): Query<Resident> => ({
  collection: RESIDENTS,
  filters: [
    ['facilityId', '==', facilityId],
    ['status', '==', 'active'],
  ],
  orderBy: [['sortName', 'asc']],
});

export const queryFormerResidents = ({facilityId}: FacilityScope): Query<Resident> => ({
  collection: RESIDENTS,
  filters: [
    ['facilityId', '==', facilityId],
    ['status', 'in', FORMER_STATUSES],
  ],
  orderBy: [['leftAt', 'desc']],
});

export const queryActiveResidentCards = ({facilityId}: FacilityScope): Query<ResidentCard> => ({
  collection: RESIDENT_CARDS,
  filters: [
    ['facilityId', '==', facilityId],
    ['isActive', '==', true],
  ],
  orderBy: [['sortName', 'asc']],
});

/** Includes former residents. */
export const queryAllResidents = ({facilityId}: FacilityScope): Query<Resident> => ({
  collection: RESIDENTS,
  filters: [['facilityId', '==', facilityId]],
});
