import {noop, sortBy, uniqBy} from 'es-toolkit';

import {Refusal} from '../../../domain/calls/refusal';
import type {EntryResult} from '../../../domain/entries/calls';
import type {EntryInput} from '../../../domain/entries/entryInput';
import {getElapsedMs, HOUR_MS, SECOND_MS} from '../../../domain/time/duration';
import type {Clock} from '../../shared/ports/clock';
import type {Connectivity} from '../../shared/ports/connectivity';
import type {DeviceStorage} from '../../shared/ports/deviceStorage';
import {
  EMPTY_OUTBOX_STATE,
  OUTBOX_FORMAT_VERSION,
  type OutboxAuthor,
  type OutboxItem,
  type OutboxRecord,
  type OutboxState,
} from './outboxRecord';
import {readRecords, removeRecords, writeRecords} from './outboxStorage';

const BATCH_SIZE = 100;
const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

/** Outlasts a dose's time on the round, in case the listener never delivers the saved state. */
const SENT_RETENTION_MS = 8 * HOUR_MS;

export type OutboxDependencies = {
  storage: DeviceStorage;
  clock: Pick<Clock, 'getNow'>;
  connectivity: Connectivity;
  /** Must reject after a timeout. Results are in the order of `entries`. */
  submitEntries: (entries: EntryInput[], authorId: string) => Promise<EntryResult[]>;
  onChange: (state: OutboxState) => void;
};

const getClientId = (record: OutboxRecord): string => record.entry.clientId;

/** The durable queue that every clinical entry passes through, online or not. */
export class Outbox {
  private state = EMPTY_OUTBOX_STATE;
  private author: OutboxAuthor | null = null;
  private loading: Promise<void> | null = null;
  private lastSequence = 0;
  private failureCount = 0;
  /** Client ids of entries that made the server fail. They wait until all others are sent. */
  private readonly deferredIds = new Set<string>();
  private isDraining = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: OutboxDependencies) {}

  /** Drains whenever the network returns. Returns a function that stops. */
  start(): () => void {
    const unsubscribe = this.dependencies.connectivity.subscribe(() => this.drain());
    return () => {
      unsubscribe();
      this.author = null;
      clearTimeout(this.retryTimer);
    };
  }

  /** Only the signed-in member's own entries are sent. Everyone else's stay queued. */
  setAuthor(author: OutboxAuthor | null): void {
    this.author = author;
    this.failureCount = 0;
    this.drain();
  }

  /** Resolves once the entries are on disk. Only then do they appear in the state. */
  async enqueue(items: OutboxItem[]): Promise<void> {
    const author = this.requireAuthor();
    await this.loadRecords();
    await this.saveRecords(
      items.map(item => {
        this.lastSequence += 1;
        return {
          ...item,
          ...author,
          formatVersion: OUTBOX_FORMAT_VERSION,
          sequence: this.lastSequence,
          createdAt: this.dependencies.clock.getNow().toISOString(),
          status: 'pending',
        };
      }),
    );
    this.drain();
  }

  /** Queues records again under the signed-in member. A colleague's keep their first recorder. */
  async resubmit(records: OutboxRecord[]): Promise<void> {
    const author = this.requireAuthor();
    await this.saveRecords(
      records.map(({rejectionReason, entry, ...record}) => {
        const firstRecordedBy = entry.firstRecordedBy ?? record.memberId;
        const isOwn = firstRecordedBy === author.memberId;
        return {
          ...record,
          ...author,
          status: 'pending',
          entry: {...entry, firstRecordedBy: isOwn ? undefined : firstRecordedBy},
        };
      }),
    );
    this.drain();
  }

  async discard(records: OutboxRecord[]): Promise<void> {
    if (records.length === 0) {
      return;
    }
    await removeRecords(this.dependencies.storage, records);
    const discardedIds = new Set(records.map(getClientId));
    this.setState({
      records: this.state.records.filter(record => !discardedIds.has(getClientId(record))),
    });
  }

  /** Discards the records that the server confirmed at least `minimumAgeMs` ago. */
  async discardSent(minimumAgeMs = -Infinity): Promise<void> {
    await this.loadRecords();
    const now = this.dependencies.clock.getNow();
    await this.discard(
      this.state.records.filter(
        ({sentAt}) => sentAt && getElapsedMs(new Date(sentAt), now) >= minimumAgeMs,
      ),
    );
  }

  /** Sends pending entries in order. After a failure it retries with exponential back-off. */
  async drain(): Promise<void> {
    if (this.isDraining) {
      return;
    }
    this.isDraining = true;
    clearTimeout(this.retryTimer);
    try {
      await this.loadRecords();
      for (let batch = this.selectBatch(); batch.length > 0; batch = this.selectBatch()) {
        await this.sendBatch(batch);
        this.failureCount = 0;
      }
    } catch {
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
      this.failureCount += 1;
      this.retryTimer = this.author ? setTimeout(() => this.drain(), delayMs) : undefined;
    } finally {
      this.isDraining = false;
      this.setState({isRetrying: this.failureCount > 0});
    }
  }

  private selectBatch(): OutboxRecord[] {
    if (!this.dependencies.connectivity.isOnline()) {
      return [];
    }
    // Halving the batch after each failure lets a slow link finish one within the timeout.
    const batchSize = Math.max(1, Math.floor(BATCH_SIZE / 2 ** this.failureCount));
    const pending = this.state.records.filter(
      record => record.status === 'pending' && record.memberId === this.author?.memberId,
    );
    const undeferred = pending.filter(record => !this.deferredIds.has(getClientId(record)));
    return (undeferred.length > 0 ? undeferred : pending).slice(0, batchSize);
  }

  private async submitBatch(batch: OutboxRecord[]): Promise<EntryResult[]> {
    const entries = batch.map(record => record.entry);
    try {
      return await this.dependencies.submitEntries(entries, this.requireAuthor().memberId);
    } catch (error) {
      if (entries.length === 1 && error instanceof Refusal && error.reason === 'unknown') {
        entries.forEach(entry => this.deferredIds.add(entry.clientId));
      }
      throw error;
    }
  }

  private async sendBatch(batch: OutboxRecord[]): Promise<void> {
    const results = await this.submitBatch(batch);
    const sentAt = this.dependencies.clock.getNow().toISOString();

    const settled = batch.map((record, index): OutboxRecord => {
      const result = results[index];
      if (result?.clientId !== getClientId(record)) {
        throw new Error(`submitEntries returned no result for clientId ${getClientId(record)}`);
      }
      return result.outcome === 'rejected'
        ? {...record, status: 'rejected', rejectionReason: result.reason}
        : {...record, status: 'sent', sentAt};
    });
    // A full store must not stall the queue. At worst a restart sends duplicates, which are ignored.
    await writeRecords(this.dependencies.storage, settled).catch(noop);
    this.mergeRecords(settled);
    await this.discardSent(SENT_RETENTION_MS).catch(noop);
  }

  private loadRecords(): Promise<void> {
    this.loading ??= readRecords(this.dependencies.storage).then(
      stored => {
        this.lastSequence = stored.records.at(-1)?.sequence ?? 0;
        this.setState(stored);
      },
      () => {
        this.loading = null;
        this.setState({hasUnreadableRecords: true});
        throw new Refusal('unavailable', 'storageFailed');
      },
    );
    return this.loading;
  }

  private async saveRecords(records: OutboxRecord[]): Promise<void> {
    await writeRecords(this.dependencies.storage, records).catch(() => {
      throw new Refusal('unavailable', 'storageFailed');
    });
    this.mergeRecords(records);
  }

  private mergeRecords(records: OutboxRecord[]): void {
    const merged = uniqBy([...records, ...this.state.records], getClientId);
    this.setState({records: sortBy(merged, ['sequence'])});
  }

  private requireAuthor(): OutboxAuthor {
    if (!this.author) {
      throw new Refusal('unauthenticated', 'signedOut');
    }
    return this.author;
  }

  private setState(patch: Partial<OutboxState>): void {
    this.state = {...this.state, ...patch};
    this.dependencies.onChange(this.state);
  }
}
