import type {Query, ResidentScope} from '../store/query';
import {type Prescription, PRESCRIPTIONS} from './prescription';

export const queryActivePrescriptions = ({
  facilityId,
  residentId,
}: ResidentScope): Query<Prescription> => ({
  collection: PRESCRIPTIONS,
  filters: [
    ['facilityId', '==', facilityId],
    ['residentId', '==', residentId],
    ['status', '==', 'active'],
  ],
});
