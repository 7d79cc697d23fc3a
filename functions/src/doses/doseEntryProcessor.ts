import {findCorrectionRefusal} from '../../../domain/doses/corrections';
import {DOSE_EVENTS, type DoseEntry, type DoseEvent} from '../../../domain/doses/dose';
import {buildDoseAlert} from '../../../domain/doses/doseAlerts';
import {doseEntrySchema, type ParsedDoseEntry} from '../../../domain/doses/doseEntryInput';
import {findExcessDoses} from '../../../domain/doses/doseGeneration';
import {parseDoseId} from '../../../domain/doses/doseId';
import {countGivenEntries, findDecidingEntry} from '../../../domain/doses/doseState';
import {DOSE_SUMMARIES} from '../../../domain/doses/doseSummary';
import {
  findEntryConflict,
  listEntryFlags,
  listIrregularities,
} from '../../../domain/doses/entryChecks';
import {queryResidentDoses} from '../../../domain/doses/queries';
import {
  buildVersionId,
  pickMedicine,
  type Prescription,
  PRESCRIPTION_VERSIONS,
  PRESCRIPTIONS,
} from '../../../domain/prescriptions/prescription';
import {FIRST_DOSE_KEY, listDailyTimes} from '../../../domain/prescriptions/regimen';
import {raiseAlert} from '../alerts/raiseAlert';
import {defineEntryProcessor, type EntryContext} from '../entries/entryProcessor';
import {findOrderResidentId} from '../prescriptions/findOrderResidentId';
import {recordDoseStock} from '../stock/recordMovement';
import {requireDocument} from '../store/operation';
import {appendDoseEntry, type DoseChart, openDoseChart, replaceDoses} from './doseChart';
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

/** The order changed while this dose counted as not given, so the day may have one too many. */
const reapplyDailyCap = async (
  chart: DoseChart,
  prescription: Prescription,
  dose: DoseEvent,
): Promise<void> => {
  const {changes, facility, now, scope} = chart;
  const residentDoses = await changes.list(
    queryResidentDoses({...scope, localDate: dose.localDate}),
  );
  const doses = residentDoses.filter(({prescriptionId}) => prescriptionId === prescription.id);
  await replaceDoses(chart, findExcessDoses(doses, prescription, facility, now), []);

  const givenCount = doses.filter(({state}) => state === 'given').length;
  if (!prescription.prn && givenCount > listDailyTimes(prescription, facility.slotTimes).length) {
    await raiseAlert(chart, chart.resident, dose.id, buildDoseAlert('doubleDose', dose));
  }
};

export const doseEntryProcessor = defineEntryProcessor({
  kind: 'dose',
  right: 'recordDoses',
  schema: doseEntrySchema,

  findResidentId: (input, context) => findOrderResidentId(parseDoseId(input.doseEventId), context),

  prefetch: (input, changes, residentId) => [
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
    const updated = await appendDoseEntry(chart, dose, entry);
    const unitsPerDose = (await applyRecordedVersion(chart, updated)).unitsPerDose ?? 0;
    const addedGivenCount = countGivenEntries(updated) - countGivenEntries(dose);
    await recordDoseStock(
      context,
      prescription,
      {...input, at: entry.at},
      addedGivenCount * unitsPerDose,
    );

    const isOutsideCurrentSchedule =
      storedDose === null ||
      dose.prescriptionVersion !== prescription.version ||
      parseDoseId(dose.id).key === FIRST_DOSE_KEY;
    if (entry.state === 'given' && isOutsideCurrentSchedule) {
      await reapplyDailyCap(chart, prescription, updated);
    }
    for (const kind of listIrregularities(updated, entry)) {
      await raiseAlert(chart, resident, dose.id, buildDoseAlert(kind, updated));
    }
    return findEntryConflict(updated) ? 'conflict' : 'saved';
  },
});
