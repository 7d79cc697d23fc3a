import {skipToken, useQuery} from '@tanstack/react-query';

import {MINUTE_MS} from '../../../domain/time/duration';
import {useIsOnline} from '../../shared/hooks/useIsOnline';
import {useServices} from '../../shared/ports/services';
import type {Loadable} from '../../shared/ui/DataView';
import {callMediaStore} from './uploadMedia';

/** Half the lifetime that MediaStore.getUrl guarantees. */
const URL_STALE_TIME_MS = 30 * MINUTE_MS;

/** False in a release that was built without a store. Attachment controls are then hidden. */
export const useHasMediaStore = (): boolean => useServices().mediaStore !== null;

/** The URL of a stored file. A failed request is repeated when the connection returns. */
export const useMediaUrl = (key: string | null): Loadable<string> => {
  const {mediaStore} = useServices();
  const isOnline = useIsOnline();
  const {data, isLoadingError, refetch} = useQuery({
    queryKey: ['mediaUrl', key],
    queryFn: key ? () => callMediaStore(mediaStore, store => store.getUrl(key)) : skipToken,
    enabled: isOnline,
    staleTime: URL_STALE_TIME_MS,
  });
  return {data, hasError: isLoadingError, isDisconnected: !isOnline, retry: () => refetch()};
};
