import {uniq} from 'es-toolkit';

import {
  buildVersionId,
  formatMedicineName,
  MAX_PRN_INTERVAL_HOURS,
  type Prescription,
  PRESCRIPTION_VERSIONS,
  PRESCRIPTIONS,
  hasCourseEnded,
} from '../../../domain/prescriptions/prescription';
import {PRN_ENTRIES, type PrnEntry} from '../../../domain/prn/prnEntry';
import {buildPrnEntry, prnEntrySchema} from '../../../domain/prn/prnEntryInput';
import {listLimitBreaches, selectCountedEntries} from '../../../domain/prn/prnLimits';
import {queryResidentPrnEntries} from '../../../domain/prn/queries';
import {addMilliseconds, HOUR_MS} from '../../../domain/time/duration';
import {raiseAlert} from '../alerts/raiseAlert';
import {openDoseChart} from '../doses/doseChart';
import {defineEntryProcessor, type EntryContext} from '../entries/entryProcessor';
import {findOrderResidentId} from '../prescriptions/findOrderResidentId';
import {recheckReplacementOrders} from '../prescriptions/recheckDoseInterval';
import {recordDoseStock} from '../stock/recordMovement';
import {requireDocument} from '../store/operation';

const raisePrnAlert = (
  context: EntryContext,
  kind: 'prnLimit' | 'prnAfterStop' | 'prnVersionMismatch',
  entry: PrnEntry,
): Promise<void> =>
  raiseAlert(context, context.resident, entry.id, {
    kind,
    details: {
      prescriptionId: entry.prescriptionId,
      medicineName: formatMedicineName(entry),
      at: entry.at,
    },
  });

/** Also rechecks the later doses that `entry` counts toward, each against its own order. */
const checkLimits = async (
  context: EntryContext,
  order: Prescription,
  entry: PrnEntry,
): Promise<void> => {
  const from = addMilliseconds(entry.at, -MAX_PRN_INTERVAL_HOURS * HOUR_MS);
  const entries = await context.changes.list(queryResidentPrnEntries({...entry, from}));

  const isRechecked = ({at}: PrnEntry): boolean => at >= entry.at;

  for (const id of uniq(entries.filter(isRechecked).map(({prescriptionId}) => prescriptionId))) {
    const checkedOrder =
      id === entry.prescriptionId
        ? {...order, id}
        : await requireDocument(context, PRESCRIPTIONS, id);
    const countedEntries = selectCountedEntries(checkedOrder, entries);
    if (countedEntries.some(counted => counted.id === entry.id)) {
      for (const breach of listLimitBreaches(checkedOrder, countedEntries).filter(isRechecked)) {
        await raisePrnAlert(context, 'prnLimit', breach);
      }
    }
  }
};

export const prnEntryProcessor = defineEntryProcessor({
  kind: 'prn',
  right: 'recordDoses',
  schema: prnEntrySchema,
  findResidentId: findOrderResidentId,

  apply: async (input, context) => {
    const {changes, facility, member, now, occurredAt, firstRecordedByName} = context;
    const chart = await openDoseChart(context, context.resident.id);
    const current = await requireDocument(context, PRESCRIPTIONS, input.prescriptionId);
    const versionId = buildVersionId(current.id, input.prescriptionVersion ?? current.version);
    const order = (await changes.get(PRESCRIPTION_VERSIONS, versionId)) ?? current;

    const recording = {
      at: occurredAt,
      receivedAt: now,
      memberId: member.id,
      memberName: member.displayName,
      firstRecordedByName,
    };
    const entry = buildPrnEntry(input, order, recording, facility.timezone);
    changes.save(PRN_ENTRIES, entry);

    const isAfterStop = current.stoppedAt !== null && entry.at > current.stoppedAt;
    if (isAfterStop || hasCourseEnded(current, entry.at, facility.timezone)) {
      await raisePrnAlert(context, 'prnAfterStop', entry);
    } else if (order.version !== current.version || !current.prn) {
      await raisePrnAlert(context, 'prnVersionMismatch', entry);
    }
    await checkLimits(context, order, entry);
    await recheckReplacementOrders(chart, current, entry.at);
    await recordDoseStock(
      context,
      current,
      {...input, at: entry.at},
      order.unitsPerDose ?? current.unitsPerDose ?? 0,
    );
    return 'saved';
  },
});
