import {setSlotTimesCall} from '../../../domain/doses/calls';
import {DOSE_SUMMARIES} from '../../../domain/doses/doseSummary';
import {queryActiveSummaries} from '../../../domain/doses/queries';
import {FACILITIES} from '../../../domain/facility/facility';
import {handleMemberCall} from '../calls/handler';
import {processJobItems} from '../job/processJobItems';
import {advanceResidentDoses} from './runDoseJob';

/**
 * A home's doses do not fit in one commit. The commit marks every summary instead, so that the
 * scheduled job finishes the regeneration if this call is interrupted.
 */
export const setSlotTimes = handleMemberCall(setSlotTimesCall, async ({slotTimes}, context) => {
  const {changes, dependencies, now} = context;
  const summariesQuery = queryActiveSummaries({facilityId: context.facility.id});
  const facility = await changes.get(FACILITIES, context.facility.id);
  changes.save(FACILITIES, {...(facility ?? context.facility), slotTimes});

  for (const summary of await changes.list(summariesQuery)) {
    changes.save(DOSE_SUMMARIES, {
      ...summary,
      hasStaleSlotTimes: true,
      nextJobAt: now,
      revision: summary.revision + 1,
    });
  }
  context.runAfterCommit(() => processJobItems(dependencies, summariesQuery, advanceResidentDoses));
  return {};
});
