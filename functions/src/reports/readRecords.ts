import {chunk} from 'es-toolkit';
import type {Firestore} from 'firebase-admin/firestore';

import type {Period} from '../../../domain/reports/period';
import type {StoredDocument} from '../../../domain/store/collection';
import {
  type FacilityScope,
  MAX_IN_FILTER_SIZE,
  type Query,
  type QueryFilter,
  type ResidentScope,
} from '../../../domain/store/query';
import {readAll} from '../store/reads';

/** The residents whose records are in memory together. */
export type ResidentBatch = {
  firestore: Firestore;
  scope: FacilityScope & Period;
  residentIds: string[];
  isWholeFacility: boolean;
};

type RecordSource<T extends StoredDocument, Field> = {
  queryResident: (scope: ResidentScope & Period) => Query<T>;
  /** The same records of all residents, which are one range of an index. */
  queryFacility?: (scope: FacilityScope & Period) => Query<T>;
  fields?: readonly Field[];
};

/** `in` uses the same index as `==`. */
const widenToResidents = <T extends StoredDocument>(
  query: Query<T>,
  residentIds: string[],
): Query<T> => ({
  ...query,
  filters: query.filters.map((filter): QueryFilter =>
    filter[0] === 'residentId' ? ['residentId', 'in', residentIds] : filter,
  ),
});

export const readRecords = async <T extends StoredDocument, Field extends keyof T & string>(
  {firestore, scope, residentIds, isWholeFacility}: ResidentBatch,
  {queryResident, queryFacility, fields}: RecordSource<T, Field>,
): Promise<Pick<T, Field>[]> => {
  if (isWholeFacility && queryFacility) {
    return readAll(firestore, queryFacility(scope), fields);
  }
  const query = queryResident({...scope, residentId: ''});
  const lists = await Promise.all(
    chunk(residentIds, MAX_IN_FILTER_SIZE).map(ids =>
      readAll(firestore, widenToResidents(query, ids), fields),
    ),
  );
  return lists.flat();
};
