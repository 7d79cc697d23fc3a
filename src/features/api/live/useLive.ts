import {useQueries} from '@tanstack/react-query';
import {minBy} from 'es-toolkit';
import {useEffect, useEffectEvent, useRef, useState} from 'react';

import type {Collection, StoredDocument} from '../../../../domain/store/collection';
import type {Query} from '../../../../domain/store/query';
import {useRequiredContext} from '../../../shared/hooks/useRequiredContext';
import type {Loadable} from '../../../shared/ui/DataView';
import {getTargetKey, type LiveTarget} from './listen';
import {getLiveQueryKey, type LiveState, LiveStoreContext} from './liveStore';

const DEFAULT_PAGE_SIZE = 30;

export type LiveData<T> = Loadable<T> & {staleSince: Date | null};

export type LivePages<T> = LiveData<T[]> & {hasMore: boolean; loadMore: () => void};

/** Concatenates the lists once all have loaded. The result keeps its identity until one changes. */
const useConcatenation = <T>(lists: (T[] | undefined)[]): T[] | undefined => {
  const cacheRef = useRef<{lists: typeof lists; items: T[] | undefined} | null>(null);
  const cached = cacheRef.current;
  if (
    cached?.lists.length === lists.length &&
    lists.every((list, index) => list === cached.lists[index])
  ) {
    return cached.items;
  }
  const items = lists.includes(undefined) ? undefined : lists.flatMap(list => list ?? []);
  cacheRef.current = {lists, items};
  return items;
};

/** Keeps the targets' listeners running while the component is mounted. */
export const useSubscriptions = (targets: LiveTarget[]): void => {
  const liveStore = useRequiredContext(LiveStoreContext, 'LiveStoreContext');
  const combinedKey = targets.map(getTargetKey).join();

  const subscribeToTargets = useEffectEvent(() =>
    targets.map(target => liveStore.subscribe(target)),
  );
  useEffect(() => {
    const subscriptions = subscribeToTargets();
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [combinedKey]);
};

/** Reads each target's cached state, without starting a listener. */
export const useLiveStates = <T extends StoredDocument>(
  targets: LiveTarget<T>[],
): (LiveState<T> | undefined)[] => {
  const queries = targets.map(target => ({queryKey: getLiveQueryKey(getTargetKey(target))}));
  return useQueries({queries}).map(result => result.data as LiveState<T> | undefined);
};

/** Subscribes to several targets and returns their documents as one list. */
export const useLiveTargets = <T extends StoredDocument>(
  targets: LiveTarget<T>[],
): LiveData<T[]> => {
  const liveStore = useRequiredContext(LiveStoreContext, 'LiveStoreContext');
  useSubscriptions(targets);
  const states = useLiveStates(targets);
  const staleTimes = states.flatMap(state => state?.staleSince ?? []);

  return {
    data: useConcatenation(states.map(state => state?.documents)),
    hasError: states.some(state => state?.hasError),
    isDisconnected: states.some(state => state?.isDisconnected),
    staleSince: minBy(staleTimes, time => time.getTime()) ?? null,
    retry: () => targets.forEach(target => liveStore.ensureListening(target)),
  };
};

/** Subscribes to a query. A null query, as for a role without the right, yields an empty list. */
export const useLiveQuery = <T extends StoredDocument>(query: Query<T> | null): LiveData<T[]> =>
  useLiveTargets(query ? [query] : []);

/** Subscribes to one document. `data` is null if it does not exist or `id` is null. */
export const useLiveDocument = <T extends StoredDocument>(
  collection: Collection<T>,
  id: string | null,
): LiveData<T | null> => {
  const live = useLiveTargets<T>(id === null ? [] : [{collection, id}]);
  return {...live, data: live.data && (live.data[0] ?? null)};
};

/** Subscribes to the first pages of an ordered query. Loaded rows stay while the next page loads. */
export const useLivePages = <T extends StoredDocument>(
  query: Query<T>,
  pageSize = DEFAULT_PAGE_SIZE,
): LivePages<T> => {
  const key = getTargetKey(query);
  const [paging, setPaging] = useState<{key: string; limit: number; previousData?: T[]} | null>(
    null,
  );
  const {limit, previousData} =
    paging?.key === key ? paging : {limit: pageSize, previousData: undefined};

  const live = useLiveQuery({...query, limit});
  const hasMore = live.data?.length === limit;
  const loadMore = () => {
    if (hasMore) {
      setPaging({key, limit: limit + pageSize, previousData: live.data});
    }
  };
  return {...live, data: live.data ?? previousData, hasMore, loadMore};
};
