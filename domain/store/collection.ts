export type StoredDocument = {id: string};

export type FacilityDocument = StoredDocument & {facilityId: string};

export type AuditPolicy<T> = {
  /** Fields whose changes are copied to the audit trail. */
  fields: readonly string[];
  /** Fields that are copied even when unchanged, because a change means little without them. */
  contextFields?: readonly string[];
  /** The document's display name in the audit trail. */
  getLabel(document: T): string;
  /** Excludes routine changes, such as the generation of future doses. */
  isAudited?(before: T | null, after: T | null): boolean;
};

/** A Firestore collection path, typed by the documents it holds. */
export type Collection<T extends StoredDocument> = {
  path: string;
  audit?: AuditPolicy<T>;
};

export const defineCollection = <T extends StoredDocument>(
  path: string,
  audit?: AuditPolicy<T> & {fields: readonly (keyof T)[]; contextFields?: readonly (keyof T)[]},
): Collection<T> => ({path, audit});
