import type {FacilityScope, Query, QueryFilter} from '../store/query';
import {AUDIT_EVENTS, type AuditEvent} from './auditEvent';

/** `to` is exclusive. */
type AuditPeriod = FacilityScope & {from: Date; to: Date};

type ByResident = {residentId: string};

type ByMember = {memberId: string};

const buildAuditQuery = (
  {facilityId, from, to}: AuditPeriod,
  filters: QueryFilter[],
): Query<AuditEvent> => ({
  collection: AUDIT_EVENTS,
  filters: [['facilityId', '==', facilityId], ...filters, ['at', '>=', from], ['at', '<', to]],
  orderBy: [['at', 'desc']],
});

export const queryAuditEvents = (period: AuditPeriod): Query<AuditEvent> =>
  buildAuditQuery(period, []);

export const queryAuditByResident = (scope: AuditPeriod & ByResident): Query<AuditEvent> =>
  buildAuditQuery(scope, [['residentId', '==', scope.residentId]]);

export const queryAuditByMember = (scope: AuditPeriod & ByMember): Query<AuditEvent> =>
  buildAuditQuery(scope, [['memberId', '==', scope.memberId]]);

export const queryAuditByResidentAndMember = (
  scope: AuditPeriod & ByResident & ByMember,
): Query<AuditEvent> =>
  buildAuditQuery(scope, [
    ['residentId', '==', scope.residentId],
    ['memberId', '==', scope.memberId],
  ]);
