import {Refusal} from '../../../domain/calls/refusal';
import {savePrescriptionCall} from '../../../domain/prescriptions/calls';
import {buildOrder} from '../../../domain/prescriptions/orderInput';
import {
  buildVersionId,
  type Prescription,
  PRESCRIPTION_VERSIONS,
  PRESCRIPTIONS,
} from '../../../domain/prescriptions/prescription';
import {listDistinctCustomTimes} from '../../../domain/prescriptions/regimen';
import {handleMemberCall} from '../calls/handler';
import {advanceDoses} from '../doses/advanceDoses';
import {type DoseChart, openDoseChart} from '../doses/doseChart';
import {planOrder, regenerateDoses} from '../doses/regenerateDoses';
import {requireActiveResident} from '../residents/requireActiveResident';
import {requireDocument} from '../store/operation';
import {findOrderWarnings} from './findOrderWarnings';

const requireEditable = async (
  chart: DoseChart,
  prescriptionId: string,
  version: number | undefined,
): Promise<Prescription> => {
  const current = await requireDocument(chart, PRESCRIPTIONS, prescriptionId);
  if (current.residentId !== chart.resident.id) {
    throw new Refusal('invalid-argument', 'invalid', {field: 'residentId'});
  }
  if (current.status !== 'active') {
    throw new Refusal('failed-precondition', 'prescriptionStopped');
  }
  if (current.version !== version) {
    throw new Refusal('aborted', 'staleVersion');
  }
  return current;
};

export const savePrescription = handleMemberCall(savePrescriptionCall, async (input, context) => {
  const {changes, facility, member, now} = context;
  const {prescriptionId = null, overrideReason} = input;
  const chart = await openDoseChart(context, input.residentId);
  requireActiveResident(chart.resident);
  const current = prescriptionId
    ? await requireEditable(chart, prescriptionId, input.version)
    : null;
  if (current?.unitsPerDose && input.unitsPerDose === null) {
    throw new Refusal('invalid-argument', 'staysControlled', {field: 'unitsPerDose'});
  }
  await advanceDoses(chart);

  const requested = buildOrder(input, current, now);
  const order = {
    ...requested,
    customTimes: listDistinctCustomTimes(requested, chart.facility.slotTimes),
    id: prescriptionId ?? changes.createId(PRESCRIPTIONS),
  };
  const plan = await planOrder(chart, order);
  const [firstDose] = plan.occurrences;
  if (!current && !order.prn && !firstDose) {
    throw new Refusal('invalid-argument', 'noDosesLeft', {field: 'endDate'});
  }
  const warnings = await findOrderWarnings(chart, {
    order,
    prescriptionId,
    occurrences: plan.occurrences,
  });
  if (warnings.length > 0 && !overrideReason) {
    throw new Refusal('failed-precondition', 'safetyWarning', {
      warnings: warnings.map(({kind}) => kind),
    });
  }

  const prescription: Prescription = {
    ...order,
    facilityId: facility.id,
    status: 'active',
    version: (current?.version ?? 0) + 1,
    prescribedBy: member.id,
    prescribedByName: member.displayName,
    orderedAt: now,
    warnings,
    overrideReason: warnings.length > 0 ? overrideReason : null,
    lastDoseAt: null,
    stoppedAt: null,
    stoppedByName: null,
    stopReason: null,
  };
  const saved = await regenerateDoses(chart, prescription, plan);
  changes.save(PRESCRIPTION_VERSIONS, {
    ...saved,
    id: buildVersionId(saved.id, saved.version),
    prescriptionId: saved.id,
  });
  return {
    prescriptionId: saved.id,
    version: saved.version,
    firstDoseDate: firstDose?.localDate ?? null,
  };
});
