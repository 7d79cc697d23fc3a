import {
  collection,
  doc,
  type Firestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  type Query as FirestoreQuery,
  type QueryDocumentSnapshot,
  where,
} from 'firebase/firestore';

import type {Collection, StoredDocument} from '../../../../domain/store/collection';
import {decodeDocument} from '../../../../domain/store/decodeDocument';
import type {Query} from '../../../../domain/store/query';

/** A query, or one document by id. */
export type LiveTarget<T extends StoredDocument = StoredDocument> =
  Query<T> | {collection: Collection<T>; id: string};

export type LiveObserver<T> = {
  onDocuments: (documents: T[]) => void;
  /** Called when the SDK answers from its cache, whose result can be empty or partial. */
  onCacheOnly?: (isEmpty: boolean) => void;
  onError: (error: Error) => void;
};

const LISTEN_OPTIONS = {includeMetadataChanges: true};

export const getTargetKey = (target: LiveTarget): string =>
  JSON.stringify({...target, collection: target.collection.path});

export const buildQuery = (
  firestore: Firestore,
  description: Query<StoredDocument>,
): FirestoreQuery =>
  query(
    collection(firestore, description.collection.path),
    ...description.filters.map(([field, operator, value]) => where(field, operator, value)),
    ...(description.orderBy ?? []).map(([field, direction]) => orderBy(field, direction)),
    ...(description.limit === undefined ? [] : [limit(description.limit)]),
  );

const decodeSnapshot = <T extends StoredDocument>(snapshot: QueryDocumentSnapshot): T =>
  decodeDocument(snapshot.id, snapshot.data({serverTimestamps: 'estimate'}));

/** Delivers only results that the server has confirmed. Unchanged documents keep their identity. */
export const listenToTarget = <T extends StoredDocument>(
  firestore: Firestore,
  target: LiveTarget<T>,
  observer: LiveObserver<T>,
): (() => void) => {
  const deliverResult = (documents: T[], isFromCache: boolean): void =>
    isFromCache ? observer.onCacheOnly?.(documents.length === 0) : observer.onDocuments(documents);

  if ('id' in target) {
    return onSnapshot(
      doc(firestore, target.collection.path, target.id),
      LISTEN_OPTIONS,
      snapshot =>
        deliverResult(
          snapshot.exists() ? [decodeSnapshot(snapshot)] : [],
          snapshot.metadata.fromCache,
        ),
      observer.onError,
    );
  }

  let documents: T[] = [];
  return onSnapshot(
    buildQuery(firestore, target),
    LISTEN_OPTIONS,
    snapshot => {
      const changes = snapshot.docChanges();
      documents = changes.length > 0 ? [...documents] : documents;
      for (const change of changes) {
        if (change.type !== 'added') {
          documents.splice(change.oldIndex, 1);
        }
        if (change.type !== 'removed') {
          documents.splice(change.newIndex, 0, decodeSnapshot(change.doc));
        }
      }
      deliverResult(documents, snapshot.metadata.fromCache);
    },
    observer.onError,
  );
};
