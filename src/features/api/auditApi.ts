import type {AuditEvent} from '../../../domain/audit/auditEvent';
import {type AuditFilter, selectAuditQuery} from '../../../domain/audit/auditFilter';
import {useFacility} from '../session/useSession';
import {type LivePages, useLivePages} from './live/useLive';

/** Newest first. For admins only. */
export const useAuditEvents = (filter: AuditFilter): LivePages<AuditEvent> =>
  useLivePages(selectAuditQuery(useFacility(), filter));
