import {difference, isEqual} from 'es-toolkit';

import type {AuditSubject, AuditValues} from '../../../domain/audit/auditEvent';
import {RESIDENTS} from '../../../domain/residents/resident';
import type {FacilityScope} from '../../../domain/store/query';
import type {DocumentChange} from '../store/changeSet';

type AuditedDocument = {id: string; facilityId?: string; residentId?: string};

const getField = (document: object | null, field: string): unknown =>
  (document && Reflect.get(document, field)) ?? null;

const pickFields = (document: object | null, fields: string[]): AuditValues | null =>
  document && Object.fromEntries(fields.map(field => [field, getField(document, field)]));

/** Returns the audit subject of a change, or none if its collection's policy excludes it. */
export const describeChange = ({
  collection,
  before,
  after,
}: DocumentChange): (AuditSubject & FacilityScope)[] => {
  const policy = collection.audit;
  const document: AuditedDocument | null = after ?? before;
  if (!policy || !document || policy.isAudited?.(before, after) === false) {
    return [];
  }
  const changedFields = policy.fields.filter(
    field => !isEqual(getField(before, field), getField(after, field)),
  );
  if (changedFields.length === 0) {
    return [];
  }
  return [
    {
      // A facility document has no facilityId field.
      facilityId: document.facilityId ?? document.id,
      collection: collection.path,
      documentId: document.id,
      label: policy.getLabel(document),
      residentId: collection.path === RESIDENTS.path ? document.id : (document.residentId ?? null),
      before: pickFields(before, changedFields),
      after: pickFields(after, changedFields),
      context: pickFields(document, difference(policy.contextFields ?? [], changedFields)) ?? {},
    },
  ];
};
