import {queryRoundDoses} from '../../../domain/doses/queries';
import {queryActivePrnOrders} from '../../../domain/prescriptions/queries';
import {listPrnHistoryDates} from '../../../domain/prn/prnLimits';
import {queryPrnEntriesOfDate} from '../../../domain/prn/queries';
import {queryActiveResidents} from '../../../domain/residents/queries';
import {listRecentRounds, listRounds} from '../../../domain/round/round';
import {addMilliseconds, DAY_MS} from '../../../domain/time/duration';
import {addDays} from '../../../domain/time/localDate';
import {getLocalDate} from '../../../domain/time/zone';
import type {LiveTarget} from '../api/live/listen';
import {isAwaitingServer, type LiveState} from '../api/live/liveStore';
import type {SessionFacility} from '../redux/sessionSlice';

/** Everything that the round needs for the next 24 hours, most urgent first. */
export const listOfflineTargets = (facility: SessionFacility, now: Date): LiveTarget[] => {
  const facilityId = facility.id;
  const today = getLocalDate(now, facility.timezone);
  const recentRounds = listRecentRounds(now, facility).reverse();
  const comingRounds = listRounds(now, addMilliseconds(now, DAY_MS), facility).slice(1);
  const prnDates = [...listPrnHistoryDates(today), addDays(today, 1)];

  return [
    queryActiveResidents({facilityId}),
    ...recentRounds.map(round => queryRoundDoses({facilityId, ...round})),
    queryActivePrnOrders({facilityId}),
    ...prnDates.map(localDate => queryPrnEntriesOfDate({facilityId, localDate})),
    ...comingRounds.map(round => queryRoundDoses({facilityId, ...round})),
  ];
};

/** Keeps the loaded targets and adds one more, so that later rounds never delay the open screen. */
export const selectTargetsToListenTo = (
  targets: LiveTarget[],
  states: (LiveState | undefined)[],
): LiveTarget[] => {
  const nextIndex = states.findIndex(state => isAwaitingServer(state));
  return targets.filter((_, index) => index === nextIndex || !isAwaitingServer(states[index]));
};
