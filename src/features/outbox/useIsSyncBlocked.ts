import {useIsOnline} from '../../shared/hooks/useIsOnline';
import {useAppSelector} from '../redux/store';
import {useOutboxRecords} from './useOutbox';

/** True while entries cannot reach the server. Only a failed attempt reveals a dead link. */
export const useIsSyncBlocked = (): boolean => {
  const isOnline = useIsOnline();
  const isRetrying = useAppSelector(state => state.outbox.isRetrying);
  const pendingRecords = useOutboxRecords(record => record.status === 'pending');
  return !isOnline || (isRetrying && pendingRecords.length > 0);
};
