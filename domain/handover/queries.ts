import {type Absence, ABSENCES} from '../absences/absence';
import type {Alert} from '../alerts/alert';
import {queryOpenAlerts} from '../alerts/queries';
import {CRITICAL_ALERT_KINDS} from '../alerts/urgency';
import {DOSE_EVENTS, type DoseEvent} from '../doses/dose';
import {type Note, NOTES} from '../notes/note';
import {
  type Prescription,
  PRESCRIPTION_VERSIONS,
  PRESCRIPTIONS,
  type PrescriptionVersion,
} from '../prescriptions/prescription';
import {type Resident, RESIDENTS} from '../residents/resident';
import type {Collection, FacilityDocument} from '../store/collection';
import type {FacilityScope, Query, QueryFilter} from '../store/query';
import {HANDOVER_RECEIPTS, type HandoverReceipt} from './handoverReceipt';

type RecentScope = FacilityScope & {since: Date};

const buildRecentQuery = <T extends FacilityDocument>(
  collection: Collection<T>,
  timeField: keyof T & string,
  {facilityId, since}: RecentScope,
  filters: QueryFilter[] = [],
): Query<T> => ({
  collection,
  filters: [['facilityId', '==', facilityId], ...filters, [timeField, '>=', since]],
  orderBy: [[timeField, 'desc']],
});

export const queryCriticalAlerts = (scope: FacilityScope): Query<Alert> => {
  const query = queryOpenAlerts(scope);
  return {...query, filters: [...query.filters, ['kind', 'in', CRITICAL_ALERT_KINDS]]};
};

export const queryDosesNotGiven = (scope: RecentScope): Query<DoseEvent> =>
  buildRecentQuery(DOSE_EVENTS, 'scheduledAt', scope, [
    ['state', 'in', ['refused', 'held', 'missed']],
  ]);

export const queryRecentOrderVersions = (scope: RecentScope): Query<PrescriptionVersion> =>
  buildRecentQuery(PRESCRIPTION_VERSIONS, 'orderedAt', scope);

export const queryRecentlyStoppedOrders = (scope: RecentScope): Query<Prescription> =>
  buildRecentQuery(PRESCRIPTIONS, 'stoppedAt', scope);

export const queryEscalatedNotes = (scope: RecentScope): Query<Note> =>
  buildRecentQuery(NOTES, 'createdAt', scope, [['isEscalated', '==', true]]);

export const queryRecentAbsences = (scope: RecentScope): Query<Absence> =>
  buildRecentQuery(ABSENCES, 'changedAt', scope);

export const queryRecentDepartures = (scope: RecentScope): Query<Resident> =>
  buildRecentQuery(RESIDENTS, 'leftAt', scope);

export const queryHandoverReceipts = (scope: RecentScope): Query<HandoverReceipt> =>
  buildRecentQuery(HANDOVER_RECEIPTS, 'readAt', scope);
