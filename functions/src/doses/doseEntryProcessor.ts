import {findCorrectionRefusal} from '../../../domain/doses/corrections';
import {DOSE_EVENTS, type DoseEntry, type DoseEvent} from '../../../domain/doses/dose';
import {buildDoseAlert} from '../../../domain/doses/doseAlerts';
import {doseEntrySchema, type ParsedDoseEntry} from '../../../domain/doses/doseEntryInput';
import {parseDoseId} from '../../../domain/doses/doseId';
import {findDecidingEntry} from '../../../domain/doses/doseState';
import {DOSE_SUMMARIES} from '../../../domain/doses/doseSummary';
import {
  findEntryConflict,
  listEntryFlags,
  listIrregularities,
} from '../../../domain/doses/entryChecks';
import {FACILITIES} from '../../../domain/facility/facility';
import {
  buildVersionId,
  pickMedicine,
  PRESCRIPTION_VERSIONS,
  PRESCRIPTIONS,
} from '../../../domain/prescriptions/prescription';
import {raiseRecurringAlert} from '../alerts/raiseRecurringAlert';
import {defineEntryProcessor, type EntryContext} from '../entries/entryProcessor';
import {findOrderResidentId} from '../prescriptions/findOrderResidentId';
import {recheckEditedOrder, recheckReplacementOrders} from '../prescriptions/recheckDoseInterval';
import {countUsedUnits} from '../stock/countUsedUnits';
import {recordDoseStock} from '../stock/recordMovement';
import {requireDocument} from '../store/operation';
import {appendDoseEntry, type DoseChart, openDoseChart, replaceDoses} from './doseChart';
import {reapplyDoseLimits} from './reapplyDoseLimits';
import {reopenDose} from './reopenDose';
import {restoreDose} from './restoreDose';

const getPrescriptionId = (input: ParsedDoseEntry): string =>
  parseDoseId(input.doseEventId).prescriptionId;

/** A correction can arrive before its original, when a colleague's entry is still queued. */
const requireValidCorrection = (
  input: ParsedDoseEntry,
  dose: DoseEvent,
  {member, occurredAt}: EntryContext,
): void => {
  const original = dose.entries.find(entry => entry.id === input.corrects);
  const refusal = original && findCorrectionRefusal(original, member, occurredAt);
  if (refusal) {
    throw refusal;
  }
};

/** Makes the dose show the order version that its deciding entry was recorded against. */
const applyRecordedVersion = async (chart: DoseChart, dose: DoseEvent): Promise<DoseEvent> => {
  const version = findDecidingEntry(dose.entries)?.prescriptionVersion;
  if (version === undefined || version === dose.prescriptionVersion) {
    return dose;
  }
  const order = await chart.changes.get(
    PRESCRIPTION_VERSIONS,
    buildVersionId(dose.prescriptionId, version),
  );
  if (!order) {
    return dose;
  }
  const recorded = {
    ...dose,
    ...pickMedicine(order),
    prescriptionVersion: version,
    unitsPerDose: order.unitsPerDose ?? dose.unitsPerDose,
  };
  await replaceDoses(chart, [dose], [recorded]);
  return recorded;
};

export const doseEntryProcessor = defineEntryProcessor({
  kind: 'dose',
  right: 'recordDoses',
  schema: doseEntrySchema,

  findResidentId: (input, context) => findOrderResidentId(parseDoseId(input.doseEventId), context),

  prefetch: (input, {changes, facility}, residentId) => [
    changes.get(FACILITIES, facility.id),
    changes.get(DOSE_SUMMARIES, residentId),
    changes.get(PRESCRIPTIONS, getPrescriptionId(input)),
    changes.get(DOSE_EVENTS, input.doseEventId),
  ],

  apply: async (input, context) => {
    const {member, resident, now} = context;
    const chart = await openDoseChart(context, resident.id);
    const prescription = await requireDocument(chart, PRESCRIPTIONS, getPrescriptionId(input));
    const storedDose = await chart.changes.get(DOSE_EVENTS, input.doseEventId);
    const dose = storedDose ?? (await restoreDose(chart, prescription, input.doseEventId));
    requireValidCorrection(input, dose, context);

    const entry: DoseEntry = {
      id: input.clientId,
      state: input.state,
      at:
        input.correctedTime && input.correctedTime < now ? input.correctedTime : context.occurredAt,
      receivedAt: now,
      memberId: member.id,
      memberName: member.displayName,
      firstRecordedByName: context.firstRecordedByName,
      reason: input.reason || null,
      corrects: input.corrects ?? null,
      prescriptionVersion: input.prescriptionVersion ?? dose.prescriptionVersion,
      flags: listEntryFlags({input, dose, prescription, now, isRestored: storedDose === null}),
    };
    const updated = await applyRecordedVersion(chart, await appendDoseEntry(chart, dose, entry));
    const usedUnits = (await countUsedUnits(chart, updated)) - (await countUsedUnits(chart, dose));
    await recordDoseStock(context, prescription, {...input, at: entry.at}, usedUnits);

    const isOutsideCurrentSchedule =
      storedDose === null || dose.prescriptionVersion !== prescription.version;
    const isNoLongerGiven = dose.state === 'given' && updated.state !== 'given';
    if (updated.state === 'due' || isNoLongerGiven) {
      await reopenDose(chart, prescription, updated);
    } else if (entry.state === 'given') {
      await recheckReplacementOrders(chart, prescription, entry.at);
      if (isOutsideCurrentSchedule) {
        await reapplyDoseLimits(chart, prescription, updated);
        await recheckEditedOrder(chart, prescription, updated, entry.at);
      }
    }
    for (const kind of listIrregularities(updated, entry)) {
      await raiseRecurringAlert(chart, resident, dose.id, buildDoseAlert(kind, updated));
    }
    return findEntryConflict(updated) ? 'conflict' : 'saved';
  },
});
