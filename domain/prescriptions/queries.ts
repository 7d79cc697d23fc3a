import type {FacilityScope, Query, QueryFilter, ResidentScope} from '../store/query';
import {
  type Prescription,
  PRESCRIPTION_VERSIONS,
  PRESCRIPTIONS,
  type PrescriptionScope,
  type PrescriptionVersion,
} from './prescription';

const IS_ACTIVE: QueryFilter = ['status', '==', 'active'];

const queryPrescriptions = (
  facilityId: string,
  ...filters: QueryFilter[]
): Query<Prescription> => ({
  collection: PRESCRIPTIONS,
  filters: [['facilityId', '==', facilityId], ...filters],
});

export const queryAllPrescriptions = ({
  facilityId,
  residentId,
}: ResidentScope): Query<Prescription> =>
  queryPrescriptions(facilityId, ['residentId', '==', residentId]);

export const queryActivePrescriptions = ({
  facilityId,
  residentId,
}: ResidentScope): Query<Prescription> =>
  queryPrescriptions(facilityId, ['residentId', '==', residentId], IS_ACTIVE);

export const queryStoppedPrescriptions = ({
  facilityId,
  residentId,
}: ResidentScope): Query<Prescription> => ({
  ...queryPrescriptions(facilityId, ['residentId', '==', residentId], ['status', '==', 'stopped']),
  orderBy: [['stoppedAt', 'desc']],
});

export const queryActivePrnOrders = ({facilityId}: FacilityScope): Query<Prescription> =>
  queryPrescriptions(facilityId, ['prn', '==', true], IS_ACTIVE);

export const queryActiveScheduledOrders = ({facilityId}: FacilityScope): Query<Prescription> =>
  queryPrescriptions(facilityId, ['prn', '==', false], IS_ACTIVE);

export const queryPrescriptionVersions = ({
  facilityId,
  prescriptionId,
}: PrescriptionScope): Query<PrescriptionVersion> => ({
  collection: PRESCRIPTION_VERSIONS,
  filters: [
    ['facilityId', '==', facilityId],
    ['prescriptionId', '==', prescriptionId],
  ],
  orderBy: [['version', 'desc']],
});
