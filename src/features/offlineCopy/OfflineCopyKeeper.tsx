import {noop} from 'es-toolkit';
import {useEffect, useEffectEvent, useRef, useState} from 'react';

import {useNow} from '../../shared/hooks/useNow';
import {useRequiredContext} from '../../shared/hooks/useRequiredContext';
import {useServices} from '../../shared/ports/services';
import {useToast} from '../../shared/ui/overlay/Toast';
import {getTargetKey} from '../api/live/listen';
import {LiveStoreContext} from '../api/live/liveStore';
import {useIsInitialLoadDone} from '../api/live/useIsInitialLoadDone';
import {useLiveStates, useSubscriptions} from '../api/live/useLive';
import {useFacility, useHasRight} from '../session/useSession';
import {OfflineCopyStore} from './offlineCopyStore';
import {listOfflineTargets, selectTargetsToListenTo} from './offlineTargets';

const SAVE_DELAY_MS = 400;

const ActiveKeeper = () => {
  const {storage, clock} = useServices();
  const {showError} = useToast();
  const liveStore = useRequiredContext(LiveStoreContext, 'LiveStoreContext');
  const [copyStore] = useState(() => new OfflineCopyStore(storage));
  const [isRestored, setIsRestored] = useState(false);
  const saveTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const hasReportedFailureRef = useRef(false);

  const now = useNow();
  const targets = listOfflineTargets(useFacility(), now);
  const states = useLiveStates(targets);
  useSubscriptions(useIsInitialLoadDone() ? selectTargetsToListenTo(targets, states) : []);

  useEffect(() => {
    let isMounted = true;
    const restoreCopy = async () => {
      const results = await copyStore.load();
      if (isMounted) {
        results.forEach(result =>
          liveStore.restoreResult(result.targetKey, result.documents, result.currentAt),
        );
      }
    };
    // An unreadable copy is replaced by the next save.
    restoreCopy()
      .catch(noop)
      .finally(() => setIsRestored(true));
    return () => {
      isMounted = false;
      clearTimeout(saveTimerRef.current);
    };
  }, [copyStore, liveStore]);

  const restartFailedListeners = useEffectEvent(() =>
    targets.forEach(target => liveStore.ensureListening(target)),
  );
  useEffect(() => restartFailedListeners(), [now]);

  const saveCopy = useEffectEvent(async () => {
    saveTimerRef.current = undefined;
    const results = targets.flatMap((target, index) => {
      const {documents, staleSince} = states[index] ?? {};
      return documents
        ? {targetKey: getTargetKey(target), documents, currentAt: staleSince ?? clock.getNow()}
        : [];
    });
    try {
      await copyStore.save(results);
      hasReportedFailureRef.current = false;
    } catch {
      if (!hasReportedFailureRef.current) {
        hasReportedFailureRef.current = true;
        showError('offlineCopyFailed');
      }
    }
  });

  // Runs after every render, since each one follows new data or a new minute.
  useEffect(() => {
    if (isRestored) {
      saveTimerRef.current ??= setTimeout(saveCopy, SAVE_DELAY_MS);
    }
  });

  return null;
};

/** For members who record doses: restores the offline copy at start and keeps it current. */
export const OfflineCopyKeeper = () => useHasRight('recordDoses') && <ActiveKeeper />;
