import type {FacilityScope, Query} from '../store/query';
import {type Alert, ALERTS} from './alert';

export const queryOpenAlerts = ({facilityId}: FacilityScope): Query<Alert> => ({
  collection: ALERTS,
  filters: [
    ['facilityId', '==', facilityId],
    ['status', '==', 'open'],
  ],
  orderBy: [['createdAt', 'desc']],
});
