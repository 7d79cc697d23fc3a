import {orderBy} from 'es-toolkit';

import {
  addLatestVital,
  type LatestVitals,
  listLatestVitals,
} from '../../../domain/vitals/latestVitals';
import {buildMeasurement} from '../../../domain/vitals/measurement';
import type {VitalReading} from '../../../domain/vitals/vitalReading';
import type {OutboxRecord} from '../outbox/outboxRecord';

export type DisplayedReading = Omit<VitalReading, 'residentName' | 'receivedAt'> & {
  /** True until the server has confirmed the reading or its strike. */
  isPending?: boolean;
};

const listQueuedReadings = (records: OutboxRecord[]): DisplayedReading[] =>
  records.flatMap(({entry, ...record}) =>
    entry.kind === 'vital'
      ? {
          ...buildMeasurement(entry),
          id: entry.clientId,
          facilityId: record.facilityId,
          residentId: record.residentId,
          takenAt: new Date(entry.at),
          byMemberId: record.memberId,
          byMemberName: record.memberName,
          firstRecordedByName: null,
          isStruck: false,
          strikeReason: null,
          isPending: record.status === 'pending',
        }
      : [],
  );

const findQueuedStrike = (
  readingId: string,
  records: OutboxRecord[],
): Pick<DisplayedReading, 'isStruck' | 'strikeReason' | 'isPending'> | null => {
  for (const {entry, status} of records) {
    if (entry.kind === 'vitalStrike' && entry.readingId === readingId) {
      return {isStruck: true, strikeReason: entry.reason, isPending: status === 'pending'};
    }
  }
  return null;
};

/** Returns the readings as they will be once `records` are synced, newest first. */
export const mergeQueuedReadings = (
  stored: VitalReading[],
  records: OutboxRecord[],
): DisplayedReading[] => {
  const storedIds = new Set(stored.map(reading => reading.id));
  const queued = listQueuedReadings(records).filter(reading => !storedIds.has(reading.id));
  const readings = [...queued, ...stored].map(reading => ({
    ...reading,
    ...findQueuedStrike(reading.id, records),
  }));
  return orderBy(readings, ['takenAt'], ['desc']);
};

export const mergeQueuedLatestVitals = (
  stored: LatestVitals,
  records: OutboxRecord[],
): LatestVitals =>
  [...listLatestVitals(stored), ...listQueuedReadings(records)]
    .filter(reading => findQueuedStrike(reading.id, records) === null)
    .reduce(addLatestVital, {});
