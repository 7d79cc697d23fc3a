import {uniqBy} from 'es-toolkit';

import type {Medicine} from '../../../domain/prescriptions/prescription';
import type {PrnEntry} from '../../../domain/prn/prnEntry';
import {buildPrnEntry} from '../../../domain/prn/prnEntryInput';
import type {Loadable} from '../../shared/ui/DataView';
import {useRecentPrnEntries} from '../api/prescriptionsApi';
import type {OutboxRecord} from '../outbox/outboxRecord';
import {useOutboxRecords} from '../outbox/useOutbox';
import {useFacility} from '../session/useSession';

/** The label of a record without `medicine` still names the ingredient. */
const getMedicine = ({medicine, label}: OutboxRecord): Medicine =>
  medicine ?? {drug: label, strength: '', dose: '', route: '', instructions: ''};

const listQueuedEntries = (records: OutboxRecord[], timezone: string): PrnEntry[] =>
  records.flatMap(record => {
    const {entry, facilityId, residentId, sentAt, memberId, memberName} = record;
    if (entry.kind !== 'prn') {
      return [];
    }
    const version = entry.prescriptionVersion ?? 1;
    const order = {...getMedicine(record), facilityId, residentId, version};
    const recording = {
      at: new Date(entry.at),
      receivedAt: sentAt ? new Date(sentAt) : null,
      memberId,
      memberName,
      firstRecordedByName: null,
    };
    return buildPrnEntry(entry, order, recording, timezone);
  });

const applyFollowUp = (prnEntry: PrnEntry, {entry}: OutboxRecord): PrnEntry => {
  if (entry.kind === 'prnEffect' && entry.prnEntryId === prnEntry.id) {
    return {...prnEntry, effect: entry.effect};
  }
  if (entry.kind === 'prnRetraction' && entry.prnEntryId === prnEntry.id) {
    return {...prnEntry, retractedAt: new Date(entry.at)};
  }
  return prnEntry;
};

export const applyQueuedPrnRecords = (
  storedEntries: PrnEntry[],
  records: OutboxRecord[],
  timezone: string,
): PrnEntry[] => {
  const entries = uniqBy([...storedEntries, ...listQueuedEntries(records, timezone)], ({id}) => id);
  return entries.map(entry => records.reduce(applyFollowUp, entry));
};

/** The facility's recent PRN doses, with this device's queued entries applied. */
export const usePrnEntriesWithQueue = (): Loadable<PrnEntry[]> => {
  const {timezone} = useFacility();
  const stored = useRecentPrnEntries();
  const records = useOutboxRecords(
    ({entry, status}) => entry.kind.startsWith('prn') && status !== 'rejected',
  );
  return {...stored, data: stored.data && applyQueuedPrnRecords(stored.data, records, timezone)};
};
