import type {HoldCause} from '../../../domain/doses/dose';
import {stopPrescriptionCall} from '../../../domain/prescriptions/calls';
import {type Prescription, PRESCRIPTIONS} from '../../../domain/prescriptions/prescription';
import {handleMemberCall} from '../calls/handler';
import {advanceDoses} from '../doses/advanceDoses';
import {type DoseChart, openDoseChart} from '../doses/doseChart';
import {closeDoses} from '../doses/regenerateDoses';
import {requireDocument} from '../store/operation';

type StopDetails = {cause: HoldCause; stoppedByName: string; stopReason: string | null};

/** Stages the stop of an order and closes its doses. Requires advanceDoses first. */
export const stopOrder = async (
  chart: DoseChart,
  prescription: Prescription,
  {cause, ...details}: StopDetails,
): Promise<void> => {
  chart.changes.save(PRESCRIPTIONS, {
    ...prescription,
    ...details,
    status: 'stopped',
    stoppedAt: chart.now,
  });
  await closeDoses(chart, prescription, cause);
};

export const stopPrescription = handleMemberCall(stopPrescriptionCall, async (input, context) => {
  const prescription = await requireDocument(context, PRESCRIPTIONS, input.prescriptionId);
  if (prescription.status === 'stopped') {
    return {};
  }
  const chart = await openDoseChart(context, prescription.residentId);
  await advanceDoses(chart);
  await stopOrder(chart, prescription, {
    cause: 'stopped',
    stoppedByName: context.member.displayName,
    stopReason: input.reason || null,
  });
  return {};
});
