import {
  doc,
  type Firestore,
  type FirestoreError,
  getDocFromServer,
  runTransaction,
  serverTimestamp,
  type Transaction,
} from 'firebase/firestore';

import {Refusal} from '../../../domain/calls/refusal';
import type {Collection, StoredDocument} from '../../../domain/store/collection';

/** Unlike setDoc, a transaction fails without a network and shows nothing before its commit. */
const commitWrite = async (
  firestore: Firestore,
  write: (transaction: Transaction) => unknown,
): Promise<void> => {
  await runTransaction(firestore, async transaction => write(transaction), {maxAttempts: 1});
};

const isDenied = (error: unknown): boolean =>
  (error as FirestoreError).code === 'permission-denied';

const convertToRefusal = (error: unknown): Refusal =>
  isDenied(error)
    ? new Refusal('permission-denied', 'changeRefused')
    : new Refusal('unavailable', 'network');

/** Creates a document with the server's time as `createdAt`. Repeating the call succeeds. */
export const createOwnDocument = async <T extends StoredDocument & {createdAt: Date}>(
  firestore: Firestore,
  collection: Collection<T>,
  {id, ...fields}: StoredDocument & Omit<NoInfer<T>, 'createdAt'>,
): Promise<void> => {
  const reference = doc(firestore, collection.path, id);
  try {
    await commitWrite(firestore, transaction =>
      transaction.set(reference, {...fields, createdAt: serverTimestamp()}),
    );
  } catch (error) {
    if (!isDenied(error)) {
      throw convertToRefusal(error);
    }
    // The rules deny a repeated write, and also deny reading a document that does not exist.
    await getDocFromServer(reference).catch(readError => {
      throw convertToRefusal(readError);
    });
  }
};

export const deleteOwnDocument = async (
  firestore: Firestore,
  collection: Collection<StoredDocument>,
  id: string,
): Promise<void> => {
  const reference = doc(firestore, collection.path, id);
  try {
    await commitWrite(firestore, transaction => transaction.delete(reference));
  } catch (error) {
    throw convertToRefusal(error);
  }
};
