import {maxBy} from 'es-toolkit';

import type {DoseEvent} from '../../../domain/doses/dose';
import {parseDoseId} from '../../../domain/doses/doseId';
import type {OutboxRecord} from '../outbox/outboxRecord';
import {applyQueuedEntries} from './queuedDoses';

/** Applies this device's queue to `storedDoses`, the server's last given dose of the order. */
export const getLastGivenTime = (
  prescriptionId: string,
  storedDoses: DoseEvent[] | undefined,
  pendingRecords: OutboxRecord[],
): Date | 'never' | 'unknown' => {
  const queued = pendingRecords.map(({entry}) => entry).filter(entry => entry.kind === 'dose');
  const queuedTimes = queued
    .filter(entry => entry.state === 'given')
    .filter(entry => parseDoseId(entry.doseEventId).prescriptionId === prescriptionId)
    .filter(entry => !queued.some(other => other.corrects === entry.clientId))
    .map(entry => new Date(entry.correctedTime ?? entry.at));
  const storedTimes = applyQueuedEntries(storedDoses ?? [], pendingRecords)
    .filter(dose => dose.state === 'given')
    .flatMap(dose => dose.recordedAt ?? []);

  // Once the stored dose is retracted, only the server knows the one before it.
  const fallback = storedDoses?.length === 0 ? 'never' : 'unknown';
  return maxBy([...queuedTimes, ...storedTimes], time => time.getTime()) ?? fallback;
};
