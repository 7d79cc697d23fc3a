import {useMemo} from 'react';

import type {Alert} from '../../../domain/alerts/alert';
import {queryOpenAlerts} from '../../../domain/alerts/queries';
import {sortCriticalFirst} from '../../../domain/alerts/urgency';
import {useMember} from '../session/useSession';
import {type LiveData, useLiveQuery} from './live/useLive';

/** Critical alerts first, then the others, each newest first. */
export const useOpenAlerts = (): LiveData<Alert[]> => {
  const live = useLiveQuery(queryOpenAlerts(useMember()));
  const data = useMemo(() => live.data && sortCriticalFirst(live.data), [live.data]);
  return {...live, data};
};
