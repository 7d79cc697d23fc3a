import DataLoader from 'dataloader';
import {isEqual} from 'es-toolkit';
import type {DocumentSnapshot, FieldValue, Firestore, Timestamp} from 'firebase-admin/firestore';

import {AUDIT_EVENTS, type AuditEvent} from '../../../domain/audit/auditEvent';
import type {Collection, StoredDocument} from '../../../domain/store/collection';
import {decodeDocument} from '../../../domain/store/decodeDocument';
import type {Query} from '../../../domain/store/query';
import {matchesFilters} from './matchesFilters';
import {buildQuery} from './reads';

type StoredVersion = {document: StoredDocument | null; updateTime?: Timestamp};

type StagedWrite = {collection: Collection<StoredDocument>; after: StoredDocument | null};

type StagedTransform = {path: string; fields: Record<string, FieldValue>};

export type DocumentChange = StagedWrite & {path: string; before: StoredDocument | null};

const getPath = (collection: Collection<StoredDocument>, id: string): string =>
  `${collection.path}/${id}`;

/**
 * An optimistic transaction. Reads see staged writes. The commit is atomic, and fails if a
 * document that was both read and written has changed since the read. Unlike a Firestore
 * transaction it takes no locks, so two racing calls cost one retry instead of a lock timeout.
 */
export class ChangeSet {
  private readonly firestore: Firestore;
  private readonly snapshotLoader: DataLoader<string, DocumentSnapshot>;
  private readonly storedByPath = new Map<string, StoredVersion>();
  private stagedByPath = new Map<string, StagedWrite>();
  private readonly transforms: StagedTransform[] = [];

  constructor(firestore: Firestore) {
    this.firestore = firestore;
    this.snapshotLoader = new DataLoader(paths =>
      firestore.getAll(...paths.map(path => firestore.doc(path))),
    );
  }

  createId(collection: Collection<StoredDocument>): string {
    return this.firestore.collection(collection.path).doc().id;
  }

  /** Concurrent calls share one round trip, and repeated calls cost none. */
  async get<T extends StoredDocument>(collection: Collection<T>, id: string): Promise<T | null> {
    const path = getPath(collection, id);
    const staged = this.stagedByPath.get(path);
    if (staged) {
      return staged.after as T | null;
    }
    const stored =
      this.storedByPath.get(path) ?? this.rememberSnapshot(await this.snapshotLoader.load(path));
    return stored.document as T | null;
  }

  /** Staged documents that match come last, outside the query's order and limit. */
  async list<T extends StoredDocument>(query: Query<T>): Promise<T[]> {
    const {docs} = await buildQuery(this.firestore, query).get();
    const unchanged = docs
      .filter(snapshot => !this.stagedByPath.has(snapshot.ref.path))
      .map(snapshot => this.rememberSnapshot(snapshot).document);
    const staged = [...this.stagedByPath.values()]
      .filter(
        ({collection, after}) =>
          collection.path === query.collection.path &&
          after &&
          matchesFilters(after, query.filters),
      )
      .map(({after}) => after);
    return [...unchanged, ...staged].filter(document => document !== null) as T[];
  }

  /** Reads the ids of the stored documents that match, without their fields. */
  async listStoredIds(query: Query<StoredDocument>): Promise<string[]> {
    const {docs} = await buildQuery(this.firestore, query).select().get();
    return docs.map(snapshot => snapshot.id);
  }

  /** Stages field transforms. They have no precondition, are not audited, and reads miss them. */
  transform(
    collection: Collection<StoredDocument>,
    id: string,
    fields: StagedTransform['fields'],
  ): void {
    this.transforms.push({path: getPath(collection, id), fields});
  }

  save<T extends StoredDocument>(collection: Collection<T>, document: NoInfer<T>): void {
    this.stageWrite(collection, document.id, document);
  }

  remove(collection: Collection<StoredDocument>, id: string): void {
    this.stageWrite(collection, id, null);
  }

  /** Runs `action`, and discards the writes that it staged if it throws. */
  async runWithSavepoint<Result>(action: () => Promise<Result>): Promise<Result> {
    const savepoint = new Map(this.stagedByPath);
    const transformCount = this.transforms.length;
    try {
      return await action();
    } catch (error) {
      this.stagedByPath = savepoint;
      this.transforms.splice(transformCount);
      throw error;
    }
  }

  listChanges(): DocumentChange[] {
    return [...this.stagedByPath].flatMap(([path, write]) => {
      const stored = this.storedByPath.get(path);
      const isUnchanged = stored !== undefined && isEqual(stored.document, write.after);
      return isUnchanged ? [] : [{...write, path, before: stored?.document ?? null}];
    });
  }

  async commit(auditEvents: AuditEvent[]): Promise<void> {
    const changes = this.listChanges();
    if (changes.length === 0 && this.transforms.length === 0 && auditEvents.length === 0) {
      return;
    }

    const batch = this.firestore.batch();
    for (const {path, after} of changes) {
      const reference = this.firestore.doc(path);
      const stored = this.storedByPath.get(path);
      const precondition = stored?.updateTime && {lastUpdateTime: stored.updateTime};
      if (after === null) {
        batch.delete(reference, precondition);
      } else if (precondition) {
        batch.update(reference, after, precondition);
      } else if (stored) {
        batch.create(reference, after);
      } else {
        batch.set(reference, after);
      }
    }
    for (const {path, fields} of this.transforms) {
      batch.update(this.firestore.doc(path), fields);
    }
    for (const event of auditEvents) {
      batch.create(this.firestore.doc(getPath(AUDIT_EVENTS, event.id)), event);
    }
    await batch.commit();
  }

  private stageWrite(
    collection: Collection<StoredDocument>,
    id: string,
    after: StoredDocument | null,
  ): void {
    if (collection.path === AUDIT_EVENTS.path) {
      throw new Error(`auditEvents is append-only: cannot stage a write to ${id}`);
    }
    this.stagedByPath.set(getPath(collection, id), {collection, after});
  }

  /** The first read of a path wins, so that the precondition covers everything derived from it. */
  private rememberSnapshot(snapshot: DocumentSnapshot): StoredVersion {
    const known = this.storedByPath.get(snapshot.ref.path);
    if (known) {
      return known;
    }
    const data = snapshot.data();
    const stored = {
      document: data ? decodeDocument(snapshot.id, data) : null,
      updateTime: snapshot.updateTime,
    };
    this.storedByPath.set(snapshot.ref.path, stored);
    return stored;
  }
}
