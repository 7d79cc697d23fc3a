import {uniqBy} from 'es-toolkit';

import type {Prescription} from '../../../domain/prescriptions/prescription';
import type {PrnEntry} from '../../../domain/prn/prnEntry';
import {buildPrnEntry} from '../../../domain/prn/prnEntryInput';
import {combineSources, type Loadable} from '../../shared/ui/DataView';
import {useActivePrnOrders, useRecentPrnEntries} from '../api/prescriptionsApi';
import type {OutboxRecord} from '../outbox/outboxRecord';
import {useOutboxRecords} from '../outbox/useOutbox';
import {useFacility} from '../session/useSession';

const listQueuedEntries = (
  records: OutboxRecord[],
  orders: Prescription[],
  timezone: string,
): PrnEntry[] =>
  records.flatMap(({entry, sentAt, memberId, memberName}) => {
    const order = entry.kind === 'prn' && orders.find(({id}) => id === entry.prescriptionId);
    const recording = {
      at: new Date(entry.at),
      receivedAt: sentAt ? new Date(sentAt) : null,
      memberId,
      memberName,
      firstRecordedByName: null,
    };
    return order ? buildPrnEntry(entry, order, recording, timezone) : [];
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

/** The facility's recent PRN doses, with this device's queued entries applied. */
export const usePrnEntriesWithQueue = (): Loadable<PrnEntry[]> => {
  const {timezone} = useFacility();
  const orders = useActivePrnOrders();
  const stored = useRecentPrnEntries();
  const records = useOutboxRecords(
    ({entry, status}) => entry.kind.startsWith('prn') && status !== 'rejected',
  );

  const merged =
    orders.data &&
    stored.data &&
    uniqBy(
      [...stored.data, ...listQueuedEntries(records, orders.data, timezone)],
      entry => entry.id,
    );
  return combineSources(
    merged?.map(entry => records.reduce(applyFollowUp, entry)),
    [orders, stored],
  );
};
