import {readdirSync} from 'node:fs';
import {createRequire} from 'node:module';
import {resolve} from 'node:path';

import {sortBy, uniqBy} from 'es-toolkit';

import type {StoredDocument} from '../../domain/store/collection';
import type {Query, QueryOrder} from '../../domain/store/query';

type IndexField = {fieldPath: string; order?: string; arrayConfig?: string};

export type CompositeIndex = {collectionGroup: string; queryScope: string; fields: IndexField[]};

type QueryBuilder = (parameters: object) => Query<StoredDocument>;

const EQUALITY_OPERATORS = ['==', 'in', 'array-contains'];

/** Returns the composite index that production needs, or null if single-field indexes serve. */
export const getRequiredIndex = ({
  collection,
  filters,
  orderBy = [],
}: Query<StoredDocument>): CompositeIndex | null => {
  const equalityFilters = filters.filter(([, operator]) => EQUALITY_OPERATORS.includes(operator));
  const rangeOrders = filters
    .filter(filter => !equalityFilters.includes(filter))
    .map(([field]): QueryOrder => [field, orderBy.at(-1)?.[1] ?? 'asc']);
  const orders = uniqBy([...orderBy, ...rangeOrders], ([field]) => field);
  if (orders.length === 0 || equalityFilters.length + orders.length === 1) {
    return null;
  }
  return {
    collectionGroup: collection.path.replace(/.*\//, ''),
    queryScope: 'COLLECTION',
    fields: [
      ...equalityFilters.map(([fieldPath, operator]) =>
        operator === 'array-contains'
          ? {fieldPath, arrayConfig: 'CONTAINS'}
          : {fieldPath, order: 'ASCENDING'},
      ),
      ...orders.map(([fieldPath, direction]) => ({
        fieldPath,
        order: direction === 'asc' ? 'ASCENDING' : 'DESCENDING',
      })),
    ],
  };
};

/** Builds every export of domain/<topic>/queries.ts. A query's shape must not depend on its values. */
const listQueries = (): Query<StoredDocument>[] => {
  const loadModule = createRequire(resolve('package.json'));
  const anyParameters = new Proxy({}, {get: (_target, name) => name});
  return readdirSync('domain', {recursive: true, encoding: 'utf8'})
    .filter(path => path.endsWith('queries.ts'))
    .flatMap(path => Object.values<QueryBuilder>(loadModule(resolve('domain', path))))
    .map(buildQuery => buildQuery(anyParameters));
};

export const listRequiredIndexes = (): CompositeIndex[] => {
  const indexes = listQueries()
    .map(getRequiredIndex)
    .filter(index => index !== null);
  const serializeIndex = (index: CompositeIndex): string => JSON.stringify(index);
  return sortBy(uniqBy(indexes, serializeIndex), [serializeIndex]);
};
