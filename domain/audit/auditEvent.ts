import {defineCollection, type FacilityDocument} from '../store/collection';

export type AuditValues = Record<string, unknown>;

/** What an audit event says of one document. `before` and `after` hold the changed fields only. */
export type AuditSubject = {
  collection: string;
  documentId: string;
  label: string;
  residentId: string | null;
  before: AuditValues | null;
  after: AuditValues | null;
  /** Unchanged fields that identify the document, such as the value of a struck reading. */
  context?: AuditValues;
};

export type AuditEvent = FacilityDocument &
  AuditSubject & {
    /** The name of the call, or `scheduledJob`. */
    action: string;
    /** Null for the scheduled job. */
    memberId: string | null;
    memberName: string | null;
    at: Date;
  };

export const AUDIT_EVENTS = defineCollection<AuditEvent>('auditEvents');
