import type {Collection, StoredDocument} from './collection';

/** Firestore's limit on the values of an `in` filter. */
export const MAX_IN_FILTER_SIZE = 30;

export type FilterOperator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains';

export type QueryFilter = readonly [field: string, operator: FilterOperator, value: unknown];

export type QueryOrder = readonly [field: string, direction: 'asc' | 'desc'];

/**
 * A Firestore query as plain data. App and server execute the same description, and a test
 * checks each export of a `queries.ts` file against firestore.indexes.json.
 */
export type Query<T extends StoredDocument> = {
  collection: Collection<T>;
  filters: readonly QueryFilter[];
  orderBy?: readonly QueryOrder[];
  limit?: number;
};

export type FacilityScope = {facilityId: string};

export type ResidentScope = FacilityScope & {residentId: string};
