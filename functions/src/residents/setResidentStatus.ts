import {Refusal} from '../../../domain/calls/refusal';
import {queryActivePrescriptions} from '../../../domain/prescriptions/queries';
import {setResidentStatusCall} from '../../../domain/residents/calls';
import type {FormerStatus} from '../../../domain/residents/resident';
import {getLocalDate} from '../../../domain/time/zone';
import {handleMemberCall, requireRight} from '../calls/handler';
import {advanceDoses} from '../doses/advanceDoses';
import {type DoseChart, openDoseChart, updateSummary} from '../doses/doseChart';
import {stopOrder} from '../prescriptions/stopPrescription';
import {writeResident} from './writeResident';

const recordDeparture = async (
  chart: DoseChart,
  status: FormerStatus,
  stoppedByName: string,
): Promise<void> => {
  await advanceDoses(chart);
  for (const prescription of await chart.changes.list(queryActivePrescriptions(chart.scope))) {
    await stopOrder(chart, prescription, {cause: status, stoppedByName, stopReason: null});
  }
  const resident = await writeResident(chart, {
    ...chart.resident,
    status,
    leftAt: chart.resident.leftAt ?? chart.now,
    awaySince: null,
    revision: chart.resident.revision + 1,
  });
  await updateSummary({...chart, resident}, {generatedThrough: null});
};

/** Earlier orders stay stopped: a doctor prescribes again after a stay elsewhere. */
const readmitResident = async (chart: DoseChart): Promise<void> => {
  const resident = await writeResident(chart, {
    ...chart.resident,
    status: 'active',
    admittedAt: getLocalDate(chart.now, chart.facility.timezone),
    leftAt: null,
    revision: chart.resident.revision + 1,
  });
  await updateSummary({...chart, resident});
};

export const setResidentStatus = handleMemberCall(
  setResidentStatusCall,
  async ({residentId, status}, context) => {
    const chart = await openDoseChart(context, residentId);
    if (chart.resident.status === status) {
      return {};
    }
    if (chart.resident.status === 'deceased') {
      throw new Refusal('failed-precondition', 'residentReadOnly');
    }

    if (status === 'active') {
      requireRight(context.member, 'admitResidents');
      await readmitResident(chart);
    } else {
      await recordDeparture(chart, status, context.member.displayName);
    }
    return {};
  },
);
