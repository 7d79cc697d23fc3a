import DataLoader from 'dataloader';
import {groupBy} from 'es-toolkit';
import type {Firestore} from 'firebase-admin/firestore';

import type {Period} from '../../../domain/reports/period';
import type {StoredDocument} from '../../../domain/store/collection';
import type {Query, QueryFilter, ResidentScope} from '../../../domain/store/query';
import {readAll} from '../store/reads';

/** Firestore allows an `in` filter 30 values. Fewer keep less in memory. */
export const RESIDENTS_PER_QUERY = 2;

type RecordScope = ResidentScope & Period;

export type RecordLoader<T> = (scope: RecordScope) => Promise<T[]>;

/** Merges concurrent loads for one facility and period into one query. */
export const createRecordLoader = <
  T extends StoredDocument & ResidentScope,
  Field extends keyof T & string,
>(
  firestore: Firestore,
  buildQuery: (scope: RecordScope) => Query<T>,
  fields?: readonly Field[],
): RecordLoader<Pick<T, Field>> => {
  const loadBatch = async (scopes: readonly RecordScope[]): Promise<Pick<T, Field>[][]> => {
    const residentIds = scopes.map(scope => scope.residentId);
    const query = buildQuery(scopes[0] as RecordScope);
    // `in` uses the same index as `==`.
    const filters = query.filters.map((filter): QueryFilter =>
      filter[0] === 'residentId' ? ['residentId', 'in', residentIds] : filter,
    );
    const records = await readAll<T, Field | 'residentId'>(
      firestore,
      {...query, filters},
      fields && [...fields, 'residentId'],
    );
    const recordsByResident = groupBy(records, (record): string => record.residentId);
    return residentIds.map(residentId => recordsByResident[residentId] ?? []);
  };

  const loader = new DataLoader(loadBatch, {cache: false, maxBatchSize: RESIDENTS_PER_QUERY});
  return scope => loader.load(scope);
};
