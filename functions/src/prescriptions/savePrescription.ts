import {Refusal} from '../../../domain/calls/refusal';
import {savePrescriptionCall} from '../../../domain/prescriptions/calls';
import {
  buildVersionId,
  type Prescription,
  PRESCRIPTION_VERSIONS,
  PRESCRIPTIONS,
} from '../../../domain/prescriptions/prescription';
import {floorInstant, MINUTE_MS} from '../../../domain/time/duration';
import {handleMemberCall} from '../calls/handler';
import {advanceDoses} from '../doses/advanceDoses';
import {type DoseChart, openDoseChart} from '../doses/doseChart';
import {regenerateDoses} from '../doses/regenerateDoses';
import {requireActiveResident} from '../residents/requireActiveResident';
import {requireDocument} from '../store/operation';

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
  const {prescriptionId, version, firstDoseNow, ...order} = input;
  const chart = await openDoseChart(context, order.residentId);
  requireActiveResident(chart.resident);
  const current = prescriptionId ? await requireEditable(chart, prescriptionId, version) : null;

  await advanceDoses(chart);
  const saved = await regenerateDoses(chart, {
    ...order,
    id: current?.id ?? changes.createId(PRESCRIPTIONS),
    facilityId: facility.id,
    status: 'active',
    version: (current?.version ?? 0) + 1,
    prescribedBy: member.id,
    prescribedByName: member.displayName,
    orderedAt: now,
    firstDoseAt: firstDoseNow ? floorInstant(now, MINUTE_MS) : (current?.firstDoseAt ?? null),
    lastDoseAt: null,
    stoppedAt: null,
    stoppedByName: null,
    stopReason: null,
  });
  changes.save(PRESCRIPTION_VERSIONS, {
    ...saved,
    id: buildVersionId(saved.id, saved.version),
    prescriptionId: saved.id,
  });
  return {prescriptionId: saved.id, version: saved.version};
});
