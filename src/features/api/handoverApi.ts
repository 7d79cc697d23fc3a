import {mapValues} from 'es-toolkit';
import {v4 as createUuid} from 'uuid';

import {MISSED_AFTER_MS} from '../../../domain/doses/doseTiming';
import {
  buildHandover,
  type Handover,
  type HandoverScope,
  type HandoverSources,
} from '../../../domain/handover/handover';
import {HANDOVER_RECEIPTS, type HandoverReceipt} from '../../../domain/handover/handoverReceipt';
import {
  queryDosesNotGiven,
  queryEscalatedNotes,
  queryHandoverReceipts,
  queryRecentAbsences,
  queryRecentDepartures,
  queryRecentlyStoppedOrders,
  queryRecentOrderVersions,
} from '../../../domain/handover/queries';
import type {FacilityScope} from '../../../domain/store/query';
import {addMilliseconds, DAY_MS, floorInstant} from '../../../domain/time/duration';
import {queryAbnormalReadings} from '../../../domain/vitals/queries';
import {useNow} from '../../shared/hooks/useNow';
import {useServices} from '../../shared/ports/services';
import {combineSources, type Loadable} from '../../shared/ui/DataView';
import {useFacility, useMember} from '../session/useSession';
import {useOpenAlerts} from './alertsApi';
import {useDoseSummaries} from './dosesApi';
import {type LiveData, useLiveQuery} from './live/useLive';
import {createOwnDocument} from './ownDocuments';
import {useRecentPrnEntries} from './prescriptionsApi';
import {useActiveResidents} from './residentsApi';

/** Covers the longest period, and a dose that became missed at its start. */
const LOOKBACK_MS = DAY_MS + MISSED_AFTER_MS;

type LiveSources = {[Name in keyof HandoverSources]: Loadable<HandoverSources[Name]>};

/** `since` moves once a day, so neither the clock nor a change of period restarts the listeners. */
const useQueryScope = (): FacilityScope & {since: Date} => ({
  facilityId: useMember().facilityId,
  since: floorInstant(addMilliseconds(useNow(), -LOOKBACK_MS), DAY_MS),
});

/** Has no data until every source has loaded, since a missing one would read as "nothing to report". */
export const useHandover = (scope: HandoverScope): Loadable<Handover> => {
  const now = useNow();
  const {timezone} = useFacility();
  const queryScope = useQueryScope();

  const liveSources: LiveSources = {
    activeResidents: useActiveResidents(),
    alerts: useOpenAlerts(),
    summaries: useDoseSummaries(),
    prnEntries: useRecentPrnEntries(),
    dosesNotGiven: useLiveQuery(queryDosesNotGiven(queryScope)),
    orderVersions: useLiveQuery(queryRecentOrderVersions(queryScope)),
    stoppedOrders: useLiveQuery(queryRecentlyStoppedOrders(queryScope)),
    abnormalReadings: useLiveQuery(queryAbnormalReadings(queryScope)),
    escalatedNotes: useLiveQuery(queryEscalatedNotes(queryScope)),
    absences: useLiveQuery(queryRecentAbsences(queryScope)),
    departedResidents: useLiveQuery(queryRecentDepartures(queryScope)),
  };

  const loadables = Object.values(liveSources);
  if (loadables.some(source => source.data === undefined)) {
    return combineSources<Handover>(undefined, loadables);
  }
  const sources = mapValues(liveSources, source => source.data) as HandoverSources;
  return combineSources(buildHandover(sources, scope, now, timezone), loadables);
};

/** Newest first. */
export const useHandoverReceipts = (): LiveData<HandoverReceipt[]> =>
  useLiveQuery(queryHandoverReceipts(useQueryScope()));

export const useSaveHandoverReceipt = (): ((scope: HandoverScope) => Promise<void>) => {
  const {backend, clock} = useServices();
  const member = useMember();
  return scope =>
    createOwnDocument(backend.firestore, HANDOVER_RECEIPTS, {
      ...scope,
      id: createUuid(),
      facilityId: member.facilityId,
      memberId: member.id,
      memberName: member.displayName,
      readAt: clock.getNow(),
    });
};
