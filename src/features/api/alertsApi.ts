import type {Alert} from '../../../domain/alerts/alert';
import {queryOpenAlerts} from '../../../domain/alerts/queries';
import {useMember} from '../session/useSession';
import {type LiveData, useLiveQuery} from './live/useLive';

/** Newest first. */
export const useOpenAlerts = (): LiveData<Alert[]> => useLiveQuery(queryOpenAlerts(useMember()));
