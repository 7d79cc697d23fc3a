import {sortBy} from 'es-toolkit';

import type {StoredDocument} from '../../../domain/store/collection';
import type {Query} from '../../../domain/store/query';
import type {ChangeSet} from '../store/changeSet';

/** Returns the first `count` results that a newest-first `query` will have after the commit. */
export const listNewest = async <T extends StoredDocument & {takenAt: Date}>(
  changes: ChangeSet,
  query: Query<T>,
  count: number,
): Promise<T[]> => {
  // Each staged write can take one stored document out of the result.
  const stagedCount = changes
    .listChanges()
    .filter(change => change.collection.path === query.collection.path).length;
  const documents = await changes.list({...query, limit: count + stagedCount});
  // Reversing a stable sort lets a staged document win a tie with a stored one.
  return sortBy(documents, [document => document.takenAt])
    .reverse()
    .slice(0, count);
};
