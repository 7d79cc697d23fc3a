import type {DoseEntry, DoseEvent} from '../../../domain/doses/dose';
import {addEntries, buildServerHold, isHeldByAbsence} from '../../../domain/doses/doseState';
import type {Resident} from '../../../domain/residents/resident';
import {useNow} from '../../shared/hooks/useNow';
import type {OutboxRecord} from '../outbox/outboxRecord';
import {useOutboxRecords} from '../outbox/useOutbox';

const listQueuedEntries = (dose: DoseEvent, records: OutboxRecord[]): DoseEntry[] =>
  records.flatMap(({entry, status, sentAt, memberId, memberName}) => {
    if (entry.kind !== 'dose' || entry.doseEventId !== dose.id || status === 'rejected') {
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
      reason: entry.reason || null,
      corrects: entry.corrects ?? null,
      prescriptionVersion: entry.prescriptionVersion ?? dose.prescriptionVersion,
      flags: [],
    };
  });

/** Applies this device's queued entries, whoever made them, by the same rule as the server. */
export const applyQueuedEntries = (
  doses: readonly DoseEvent[],
  records: OutboxRecord[],
): DoseEvent[] =>
  doses.map(dose => {
    const entries = listQueuedEntries(dose, records);
    return entries.length > 0 ? addEntries(dose, entries) : dose;
  });

/**
 * A resident's doses as they stand now: with queued entries, and with the holds of an absence that
 * the server has yet to write. It reads this resident's records only, so a tap re-renders one card.
 */
export const useCurrentDoses = (resident: Resident, doses: readonly DoseEvent[]): DoseEvent[] => {
  const now = useNow();
  const records = useOutboxRecords(record => record.residentId === resident.id);
  return applyQueuedEntries(doses, records).map(dose =>
    isHeldByAbsence(dose, resident.awaySince, now)
      ? addEntries(dose, [buildServerHold(dose, 'away', now)])
      : dose,
  );
};

export const hasPendingEntry = (dose: DoseEvent): boolean =>
  dose.entries.some(entry => entry.receivedAt === null);
