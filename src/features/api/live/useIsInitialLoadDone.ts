import {useQueryClient} from '@tanstack/react-query';
import {debounce} from 'es-toolkit';
import {useEffect, useState} from 'react';

import {useRequiredContext} from '../../../shared/hooks/useRequiredContext';
import {LiveStoreContext} from './liveStore';

/** Lets a screen start the listeners that depend on a result that has just arrived. */
const DEBOUNCE_MS = 40;

/** Turns true once the first screen has its data. Background loads wait for it. */
export const useIsInitialLoadDone = (): boolean => {
  const liveStore = useRequiredContext(LiveStoreContext, 'LiveStoreContext');
  const queryClient = useQueryClient();
  const [isDone, setIsDone] = useState(false);

  useEffect(() => {
    if (isDone) {
      return;
    }
    const checkListeners = debounce(() => setIsDone(!liveStore.isLoading()), DEBOUNCE_MS);
    const unsubscribe = queryClient.getQueryCache().subscribe(checkListeners);
    checkListeners();
    return () => {
      unsubscribe();
      checkListeners.cancel();
    };
  }, [isDone, liveStore, queryClient]);

  return isDone;
};
