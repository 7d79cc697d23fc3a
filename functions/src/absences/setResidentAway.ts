import {ABSENCES, buildAbsenceId} from '../../../domain/absences/absence';
import {setResidentAwayCall} from '../../../domain/absences/calls';
import {handleMemberCall} from '../calls/handler';
import {advanceDoses} from '../doses/advanceDoses';
import {openDoseChart, updateSummary} from '../doses/doseChart';
import {requireActiveResident} from '../residents/requireActiveResident';
import {writeResident} from '../residents/writeResident';
import {requireDocument} from '../store/operation';

export const setResidentAway = handleMemberCall(
  setResidentAwayCall,
  async ({residentId, isAway, reason}, context) => {
    const {changes, now} = context;
    const chart = await openDoseChart(context, residentId);
    const {awaySince} = chart.resident;
    requireActiveResident(chart.resident);
    if (isAway === (awaySince !== null)) {
      return {};
    }

    await advanceDoses(chart);
    if (awaySince) {
      const absence = await requireDocument(
        context,
        ABSENCES,
        buildAbsenceId(residentId, awaySince),
      );
      changes.save(ABSENCES, {...absence, endedAt: now, changedAt: now});
    } else {
      changes.save(ABSENCES, {
        ...chart.scope,
        id: buildAbsenceId(residentId, now),
        reason,
        startedAt: now,
        endedAt: null,
        changedAt: now,
      });
    }
    const resident = await writeResident(context, {
      ...chart.resident,
      awaySince: isAway ? now : null,
    });
    await updateSummary({...chart, resident});
    return {};
  },
);
