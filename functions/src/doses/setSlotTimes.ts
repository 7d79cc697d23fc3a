import {Refusal} from '../../../domain/calls/refusal';
import {setSlotTimesCall} from '../../../domain/doses/calls';
import {DOSE_SUMMARIES} from '../../../domain/doses/doseSummary';
import {queryActiveSummaries} from '../../../domain/doses/queries';
import {FACILITIES} from '../../../domain/facility/facility';
import {SLOTS, type SlotTimes} from '../../../domain/facility/slots';
import {hasCourseEnded} from '../../../domain/prescriptions/prescription';
import {queryActiveScheduledOrders} from '../../../domain/prescriptions/queries';
import {handleMemberCall, type MemberContext} from '../calls/handler';
import {processJobItems} from '../job/processJobItems';
import {readAll} from '../store/reads';
import {advanceResidentDoses} from './runDoseJob';

/** A slot moved onto a custom time of the same order would merge two daily doses into one. */
const requireDistinctDoseTimes = async (
  {dependencies, facility, now}: MemberContext,
  slotTimes: SlotTimes,
): Promise<void> => {
  const orders = await readAll(
    dependencies.firestore,
    queryActiveScheduledOrders({facilityId: facility.id}),
  );
  const runningOrders = orders.filter(order => !hasCourseEnded(order, now, facility.timezone));
  const mergedSlot = SLOTS.find(slot =>
    runningOrders.some(
      order => order.slots.includes(slot) && order.customTimes.includes(slotTimes[slot]),
    ),
  );
  if (mergedSlot) {
    throw new Refusal('failed-precondition', 'slotMergesDoses', {field: `slotTimes.${mergedSlot}`});
  }
};

/**
 * A home's doses do not fit in one commit. The commit marks every summary instead, so that the
 * scheduled job finishes the regeneration if this call is interrupted.
 */
export const setSlotTimes = handleMemberCall(setSlotTimesCall, async ({slotTimes}, context) => {
  const {changes, dependencies, now} = context;
  await requireDistinctDoseTimes(context, slotTimes);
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
