import type {Facility} from '../facility/facility';
import type {Query} from '../store/query';
import {addDays, type LocalDate} from '../time/localDate';
import {getStartOfDay} from '../time/zone';
import type {AuditEvent} from './auditEvent';
import {
  queryAuditByMember,
  queryAuditByResident,
  queryAuditByResidentAndMember,
  queryAuditEvents,
} from './queries';

const MIN_DATE = '2000-01-01';
const MAX_DATE = '2199-12-31';

/** Both dates are inclusive, in the facility's zone. */
export type AuditFilter = {
  residentId?: string;
  memberId?: string;
  fromDate?: LocalDate;
  toDate?: LocalDate;
};

export const selectAuditQuery = (
  {id: facilityId, timezone}: Pick<Facility, 'id' | 'timezone'>,
  {residentId, memberId, fromDate = MIN_DATE, toDate = MAX_DATE}: AuditFilter,
): Query<AuditEvent> => {
  const period = {
    facilityId,
    from: getStartOfDay(fromDate, timezone),
    to: getStartOfDay(addDays(toDate, 1), timezone),
  };
  if (residentId && memberId) {
    return queryAuditByResidentAndMember({...period, residentId, memberId});
  }
  if (residentId) {
    return queryAuditByResident({...period, residentId});
  }
  return memberId ? queryAuditByMember({...period, memberId}) : queryAuditEvents(period);
};
