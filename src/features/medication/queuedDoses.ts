import type {DoseEntry, DoseEvent} from '../../../domain/doses/dose';
import {addEntries} from '../../../domain/doses/doseState';
import type {OutboxRecord} from '../outbox/outboxRecord';
import {useOutboxRecords} from '../outbox/useOutbox';

const listQueuedEntries = (doseId: string, records: OutboxRecord[]): DoseEntry[] =>
  records.flatMap(({entry, status, sentAt, memberId, memberName}) => {
    if (entry.kind !== 'dose' || entry.doseEventId !== doseId || status === 'rejected') {
      return [];
    }
    return {
      id: entry.clientId,
      state: entry.state,
      at: new Date(entry.correctedTime ?? entry.at),
      receivedAt: sentAt ? new Date(sentAt) : null,
      memberId,
      memberName,
      firstRecordedByName: null,
      reason: entry.reason ?? null,
      corrects: entry.corrects ?? null,
      prescriptionVersion: entry.prescriptionVersion ?? 1,
      flags: [],
    };
  });

/** Applies this device's queued entries, whoever made them, by the same rule as the server. */
export const applyQueuedEntries = (
  doses: readonly DoseEvent[],
  records: OutboxRecord[],
): DoseEvent[] =>
  doses.map(dose => {
    const entries = listQueuedEntries(dose.id, records);
    return entries.length > 0 ? addEntries(dose, entries) : dose;
  });

/** Subscribes to one resident's records only, so that a tap re-renders no other card. */
export const useDosesWithQueue = (residentId: string, doses: readonly DoseEvent[]): DoseEvent[] =>
  applyQueuedEntries(
    doses,
    useOutboxRecords(record => record.residentId === residentId),
  );

export const hasPendingEntry = (dose: DoseEvent): boolean =>
  dose.entries.some(entry => entry.receivedAt === null);
