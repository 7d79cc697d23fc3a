import type {AuditValues} from '../../../domain/audit/auditEvent';
import {FACILITIES} from '../../../domain/facility/facility';
import {type Resident, RESIDENTS} from '../../../domain/residents/resident';
import type {FacilityOperation} from '../store/operation';

/** Audits an export about `resident`, or about the whole facility if that is null. */
export const recordExport = (
  {facility, recordAudit}: FacilityOperation,
  resident: Resident | null,
  parameters: AuditValues,
): void =>
  recordAudit({
    facilityId: facility.id,
    collection: (resident ? RESIDENTS : FACILITIES).path,
    documentId: resident?.id ?? facility.id,
    label: resident?.fullName ?? facility.name,
    residentId: resident?.id ?? null,
    before: null,
    after: parameters,
  });
