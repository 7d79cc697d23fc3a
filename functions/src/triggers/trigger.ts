import {onDocumentCreated} from 'firebase-functions/v2/firestore';

import type {Collection, StoredDocument} from '../../../domain/store/collection';
import {decodeDocument} from '../../../domain/store/decodeDocument';
import type {Dependencies} from '../dependencies';
import {logFailure} from '../logFailure';

/** Runs for each new document of `collection`. An event can be delivered more than once. */
export type Trigger<T extends StoredDocument = StoredDocument> = {
  name: string;
  /** The path may hold wildcards, as in `conversations/{conversationId}/messages`. */
  collection: Collection<T>;
  /** Repeats a failed run until it succeeds. */
  isRetried?: boolean;
  run(document: T, dependencies: Dependencies): Promise<void>;
};

export const createTrigger = (trigger: Trigger, dependencies: Dependencies): unknown =>
  onDocumentCreated(
    {
      document: `${trigger.collection.path}/{documentId}`,
      region: dependencies.region,
      retry: trigger.isRetried ?? false,
    },
    async ({data: snapshot}) => {
      if (!snapshot) {
        return;
      }
      try {
        await trigger.run(decodeDocument(snapshot.id, snapshot.data()), dependencies);
      } catch (error) {
        logFailure(trigger.name, error);
        throw new Error(`${trigger.name} failed`);
      }
    },
  );
