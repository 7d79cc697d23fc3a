import {sortBy} from 'es-toolkit';
import {z} from 'zod';

import type {DeviceStorage} from '../../shared/ports/deviceStorage';
import {listStorageKeys} from '../session/sessionCache';
import {OUTBOX_FORMAT_VERSION, type OutboxRecord} from './outboxRecord';

// One key per entry: a write never rewrites another entry, and a corrupt one affects no other.
const KEY_PREFIX = 'outbox/';

const envelopeSchema = z.object({
  formatVersion: z.literal(OUTBOX_FORMAT_VERSION),
  sequence: z.number(),
  memberId: z.string(),
  entry: z.object({clientId: z.string()}),
});

const getStorageKey = (record: OutboxRecord): string => KEY_PREFIX + record.entry.clientId;

const parseRecord = (text: string | null): OutboxRecord | null => {
  try {
    const value: unknown = JSON.parse(text ?? '');
    envelopeSchema.parse(value);
    return value as OutboxRecord;
  } catch {
    return null;
  }
};

export const readRecords = async (
  storage: DeviceStorage,
): Promise<{records: OutboxRecord[]; hasUnreadableRecords: boolean}> => {
  const stored = await storage.getMany(await listStorageKeys(storage, KEY_PREFIX));
  const parsed = Object.values(stored).map(parseRecord);
  return {
    records: sortBy(
      parsed.filter(record => record !== null),
      ['sequence'],
    ),
    hasUnreadableRecords: parsed.includes(null),
  };
};

export const writeRecords = (storage: DeviceStorage, records: OutboxRecord[]): Promise<void> =>
  storage.setMany(
    Object.fromEntries(records.map(record => [getStorageKey(record), JSON.stringify(record)])),
  );

export const removeRecords = (storage: DeviceStorage, records: OutboxRecord[]): Promise<void> =>
  storage.removeMany(records.map(getStorageKey));
