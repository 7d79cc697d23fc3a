import {type Resident, RESIDENTS} from '../residents/resident';
import type {FacilityScope, Query} from '../store/query';

/** Includes former residents, so that an outdated file does not admit them again. */
export const queryAllResidents = ({facilityId}: FacilityScope): Query<Resident> => ({
  collection: RESIDENTS,
  filters: [['facilityId', '==', facilityId]],
});
