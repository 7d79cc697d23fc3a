import type {Slot} from '../facility/slots';
import type {PrescriptionScope} from '../prescriptions/prescription';
import type {FacilityScope, Query, ResidentScope} from '../store/query';
import type {LocalDate} from '../time/localDate';
import {DOSE_EVENTS, type DoseEvent} from './dose';
import {DOSE_SUMMARIES, type DoseSummary} from './doseSummary';

export const queryRoundDoses = ({
  facilityId,
  localDate,
  slot,
}: FacilityScope & {localDate: LocalDate; slot: Slot}): Query<DoseEvent> => ({
  collection: DOSE_EVENTS,
  filters: [
    ['facilityId', '==', facilityId],
    ['localDate', '==', localDate],
    ['round', '==', slot],
  ],
});

export const queryResidentDoses = ({
  facilityId,
  residentId,
  localDate,
}: ResidentScope & {localDate: LocalDate}): Query<DoseEvent> => ({
  collection: DOSE_EVENTS,
  filters: [
    ['facilityId', '==', facilityId],
    ['residentId', '==', residentId],
    ['localDate', '==', localDate],
  ],
});

export const queryOverdueDoses = ({
  facilityId,
  residentId,
  now,
}: ResidentScope & {now: Date}): Query<DoseEvent> => ({
  collection: DOSE_EVENTS,
  filters: [
    ['facilityId', '==', facilityId],
    ['residentId', '==', residentId],
    ['state', '==', 'due'],
    ['scheduledAt', '<=', now],
  ],
});

export const queryPrescriptionDoses = ({
  facilityId,
  prescriptionId,
  fromDate,
}: PrescriptionScope & {fromDate: LocalDate}): Query<DoseEvent> => ({
  collection: DOSE_EVENTS,
  filters: [
    ['facilityId', '==', facilityId],
    ['prescriptionId', '==', prescriptionId],
    ['localDate', '>=', fromDate],
  ],
});

export const queryLastGivenDose = ({
  facilityId,
  prescriptionId,
}: PrescriptionScope): Query<DoseEvent> => ({
  collection: DOSE_EVENTS,
  filters: [
    ['facilityId', '==', facilityId],
    ['prescriptionId', '==', prescriptionId],
    ['state', '==', 'given'],
  ],
  orderBy: [['recordedAt', 'desc']],
  limit: 1,
});

export const queryActiveSummaries = ({facilityId}: FacilityScope): Query<DoseSummary> => ({
  collection: DOSE_SUMMARIES,
  filters: [
    ['facilityId', '==', facilityId],
    ['isActive', '==', true],
  ],
});

/** Spans all facilities. Only the scheduled job runs it. */
export const querySummariesWithWork = ({now}: {now: Date}): Query<DoseSummary> => ({
  collection: DOSE_SUMMARIES,
  filters: [['nextJobAt', '<=', now]],
  orderBy: [['nextJobAt', 'asc']],
});
