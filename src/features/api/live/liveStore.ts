import type {QueryClient} from '@tanstack/react-query';
import {createContext} from 'react';

import type {StoredDocument} from '../../../../domain/store/collection';
import {MINUTE_MS} from '../../../../domain/time/duration';
import type {Clock} from '../../../shared/ports/clock';
import {getTargetKey, type LiveObserver, type LiveTarget} from './listen';

/** A listener outlives its last screen by this long, so that going back costs no reads. */
const IDLE_TIMEOUT_MS = MINUTE_MS;

export type LiveState<T = StoredDocument> = {
  documents?: T[];
  hasError: boolean;
  isDisconnected: boolean;
  /** Set while `documents` may be out of date: the last time that they were known to be current. */
  staleSince: Date | null;
};

type Listen = (target: LiveTarget, observer: LiveObserver<StoredDocument>) => () => void;

type SharedListener = {
  subscriberCount: number;
  stop: (() => void) | null;
  idleTimer?: ReturnType<typeof setTimeout>;
};

const INITIAL_STATE: LiveState = {hasError: false, isDisconnected: false, staleSince: null};

export const getLiveQueryKey = (targetKey: string): string[] => ['live', targetKey];

/** True until the server has answered, refused, or proved unreachable. */
export const isAwaitingServer = (state: LiveState = INITIAL_STATE): boolean =>
  !state.hasError && !state.isDisconnected && (!state.documents || state.staleSince !== null);

/** Shares one Firestore listener among all subscribers of a target, and caches its results. */
export class LiveStore {
  private readonly listenersByKey = new Map<string, SharedListener>();

  constructor(
    private readonly listen: Listen,
    private readonly queryClient: QueryClient,
    private readonly clock: Pick<Clock, 'getNow'>,
  ) {}

  /** Returns a function that unsubscribes. */
  subscribe(target: LiveTarget): () => void {
    const key = getTargetKey(target);
    const listener = this.listenersByKey.get(key) ?? {subscriberCount: 0, stop: null};
    this.listenersByKey.set(key, listener);
    listener.subscriberCount += 1;
    clearTimeout(listener.idleTimer);
    this.ensureListening(target);

    return () => {
      listener.subscriberCount -= 1;
      if (listener.subscriberCount === 0 && this.listenersByKey.get(key) === listener) {
        listener.idleTimer = setTimeout(() => this.removeListener(key), IDLE_TIMEOUT_MS);
      }
    };
  }

  /** Starts a subscribed target's listener if it is not running, as after an error. */
  ensureListening(target: LiveTarget): void {
    const key = getTargetKey(target);
    const listener = this.listenersByKey.get(key);
    if (!listener || listener.stop) {
      return;
    }
    this.updateState(key, () => ({hasError: false}));
    listener.stop = this.listen(target, {
      onDocuments: documents => this.updateState(key, () => ({...INITIAL_STATE, documents})),
      // While connecting, the SDK reports cached documents at once but withholds an empty result.
      onCacheOnly: isEmpty =>
        this.updateState(key, state => ({
          isDisconnected: isEmpty || state.documents !== undefined,
          staleSince: state.staleSince ?? this.clock.getNow(),
        })),
      onError: () => {
        listener.stop = null;
        this.updateState(key, state => ({
          hasError: true,
          staleSince: state.staleSince ?? this.clock.getNow(),
        }));
      },
    });
  }

  isLoading(): boolean {
    return [...this.listenersByKey.keys()].some(key =>
      isAwaitingServer(this.queryClient.getQueryData(getLiveQueryKey(key))),
    );
  }

  /** Supplies a stored result to show until the server answers. */
  restoreResult(targetKey: string, documents: StoredDocument[], staleSince: Date): void {
    this.updateState(targetKey, state => (state.documents ? {} : {documents, staleSince}));
  }

  /** Stops every listener and empties the whole query cache. */
  clear(): void {
    [...this.listenersByKey.keys()].forEach(key => this.removeListener(key));
    this.queryClient.clear();
  }

  private removeListener(key: string): void {
    const listener = this.listenersByKey.get(key);
    clearTimeout(listener?.idleTimer);
    listener?.stop?.();
    this.listenersByKey.delete(key);
    this.queryClient.removeQueries({queryKey: getLiveQueryKey(key), exact: true});
  }

  private updateState(key: string, getPatch: (state: LiveState) => Partial<LiveState>): void {
    this.queryClient.setQueryData<LiveState>(getLiveQueryKey(key), (state = INITIAL_STATE) => ({
      ...state,
      ...getPatch(state),
    }));
  }
}

export const LiveStoreContext = createContext<LiveStore | null>(null);
