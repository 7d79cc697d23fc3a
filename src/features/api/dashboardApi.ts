import {uniqBy} from 'es-toolkit';

import {queryOpenAlerts} from '../../../domain/alerts/queries';
import {buildReports, type ResidentReport} from '../../../domain/handover/handover';
import {groupByUrgency} from '../../../domain/handover/handoverItem';
import {listOpenItems} from '../../../domain/handover/openItems';
import {queryCriticalAlerts} from '../../../domain/handover/queries';
import {type Resident, RESIDENTS} from '../../../domain/residents/resident';
import {useNow} from '../../shared/hooks/useNow';
import {combineSources, type Loadable} from '../../shared/ui/DataView';
import {useMember, useToday} from '../session/useSession';
import {useDoseSummaries} from './dosesApi';
import {useLiveTargets} from './live/useLive';

// These limits bound the dashboard's document reads.
const MAX_CRITICAL_ALERT_COUNT = 30;
const MAX_RECENT_ALERT_COUNT = 15;
const MAX_RESIDENT_COUNT = 5;

/** The residents with the most urgent open alerts or overdue doses. */
export const useAttentionReports = (): Loadable<ResidentReport[]> => {
  const now = useNow();
  const today = useToday();
  const summaries = useDoseSummaries();
  const member = useMember();
  // Critical alerts have their own query, so that newer routine alerts cannot displace them.
  const alerts = useLiveTargets([
    {...queryCriticalAlerts(member), limit: MAX_CRITICAL_ALERT_COUNT},
    {...queryOpenAlerts(member), limit: MAX_RECENT_ALERT_COUNT},
  ]);
  const uniqueAlerts = alerts.data && uniqBy(alerts.data, alert => alert.id);

  const openItems =
    uniqueAlerts &&
    summaries.data &&
    listOpenItems({alerts: uniqueAlerts, summaries: summaries.data}, now, today);
  const groups = groupByUrgency(openItems ?? []).slice(0, MAX_RESIDENT_COUNT);
  const residents = useLiveTargets<Resident>(
    groups.map(({residentId}) => ({collection: RESIDENTS, id: residentId})),
  );

  const reports = openItems && residents.data && buildReports(groups, residents.data);
  return combineSources(reports, [alerts, summaries, residents]);
};
