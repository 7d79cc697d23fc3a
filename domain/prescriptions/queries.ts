import type {FacilityScope, Query, ResidentScope} from '../store/query';
import {
  type Prescription,
  PRESCRIPTION_VERSIONS,
  PRESCRIPTIONS,
  type PrescriptionScope,
  type PrescriptionVersion,
} from './prescription';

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

export const queryStoppedPrescriptions = ({
  facilityId,
  residentId,
}: ResidentScope): Query<Prescription> => ({
  collection: PRESCRIPTIONS,
  filters: [
    ['facilityId', '==', facilityId],
    ['residentId', '==', residentId],
    ['status', '==', 'stopped'],
  ],
  orderBy: [['stoppedAt', 'desc']],
});

export const queryAllPrescriptions = ({
  facilityId,
  residentId,
}: ResidentScope): Query<Prescription> => ({
  collection: PRESCRIPTIONS,
  filters: [
    ['facilityId', '==', facilityId],
    ['residentId', '==', residentId],
  ],
});

export const queryActivePrnOrders = ({facilityId}: FacilityScope): Query<Prescription> => ({
  collection: PRESCRIPTIONS,
  filters: [
    ['facilityId', '==', facilityId],
    ['prn', '==', true],
    ['status', '==', 'active'],
  ],
});

export const queryActiveScheduledOrders = ({facilityId}: FacilityScope): Query<Prescription> => ({
  collection: PRESCRIPTIONS,
  filters: [
    ['facilityId', '==', facilityId],
    ['prn', '==', false],
    ['status', '==', 'active'],
  ],
});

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
