import type {Firestore, Query as FirestoreQuery} from 'firebase-admin/firestore';

import type {StoredDocument} from '../../../domain/store/collection';
import {decodeDocument} from '../../../domain/store/decodeDocument';
import type {Query} from '../../../domain/store/query';

const DEFAULT_PAGE_SIZE = 5000;

export const buildQuery = (firestore: Firestore, query: Query<StoredDocument>): FirestoreQuery => {
  let built: FirestoreQuery = firestore.collection(query.collection.path);
  for (const [field, operator, value] of query.filters) {
    built = built.where(field, operator, value);
  }
  for (const [field, direction] of query.orderBy ?? []) {
    built = built.orderBy(field, direction);
  }
  return query.limit === undefined ? built : built.limit(query.limit);
};

/** Reads a query page by page. Unlike a ChangeSet, it keeps no page in memory. */
export async function* readPages<T extends StoredDocument>(
  firestore: Firestore,
  query: Query<T>,
  pageSize: number,
  fields?: readonly string[],
): AsyncGenerator<T[]> {
  const limited = buildQuery(firestore, {...query, limit: pageSize});
  const firstPage = fields ? limited.select(...fields) : limited;
  let page: FirestoreQuery | null = firstPage;
  while (page) {
    const {docs}: FirebaseFirestore.QuerySnapshot = await page.get();
    yield docs.map(snapshot => decodeDocument<T>(snapshot.id, snapshot.data()));
    page = docs.length === pageSize ? firstPage.startAfter(docs.at(-1)) : null;
  }
}

/** Reads every page of a query. `fields` must include those that the query is ordered by. */
export const readAll = async <T extends StoredDocument, Field extends keyof T & string>(
  firestore: Firestore,
  query: Query<T>,
  fields?: readonly Field[],
): Promise<Pick<T, Field>[]> => {
  const documents: T[] = [];
  for await (const page of readPages(firestore, query, DEFAULT_PAGE_SIZE, fields)) {
    documents.push(...page);
  }
  return documents;
};

export const countDocuments = async (
  firestore: Firestore,
  query: Query<StoredDocument>,
): Promise<number> => (await buildQuery(firestore, query).count().get()).data().count;
