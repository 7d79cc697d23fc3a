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
import {listLimitBreaches} from '../../../domain/prn/prnLimits';
import {queryOrderPrnEntries} from '../../../domain/prn/queries';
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

const checkLimits = async (
  context: EntryContext,
  order: Prescription,
  entry: PrnEntry,
): Promise<void> => {
  const {facilityId, prescriptionId} = entry;
  const since = addMilliseconds(entry.at, -MAX_PRN_INTERVAL_HOURS * HOUR_MS);
  const entries = await context.changes.list(
    queryOrderPrnEntries({facilityId, prescriptionId, since}),
  );
  for (const breach of listLimitBreaches(order, entries).filter(({at}) => at >= entry.at)) {
    await raisePrnAlert(context, 'prnLimit', breach);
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
