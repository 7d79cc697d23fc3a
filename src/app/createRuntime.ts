import type {QueryClient} from '@tanstack/react-query';
import type {i18n} from 'i18next';

import {submitEntriesCall} from '../../domain/entries/calls';
import {callFunction} from '../features/api/callFunction';
import {createQueryClient} from '../features/api/live/createQueryClient';
import {listenToTarget} from '../features/api/live/listen';
import {LiveStore} from '../features/api/live/liveStore';
import {createI18n} from '../features/localisation/createI18n';
import {loadLanguage} from '../features/localisation/languagePreference';
import {Outbox} from '../features/outbox/outbox';
import {setOutboxState} from '../features/redux/outboxSlice';
import type {Session} from '../features/redux/sessionSlice';
import {type AppStore, createStore} from '../features/redux/store';
import {clearSessionCache} from '../features/session/sessionCache';
import {SessionController} from '../features/session/sessionController';
import type {Services} from '../shared/ports/services';

/** The app's long-lived objects. `start` returns a function that stops them. */
export type Runtime = {
  i18n: i18n;
  store: AppStore;
  queryClient: QueryClient;
  liveStore: LiveStore;
  outbox: Outbox;
  start: () => () => void;
};

const syncOutboxAuthor = (store: AppStore, outbox: Outbox): (() => void) => {
  let previousSession: Session | null = null;
  return store.subscribe(() => {
    const {session} = store.getState();
    if (session === previousSession) {
      return;
    }
    previousSession = session;
    const member = session.status === 'ready' ? session.member : null;
    outbox.setAuthor(
      member && {
        facilityId: member.facilityId,
        memberId: member.id,
        memberName: member.displayName,
      },
    );
  });
};

export const createRuntime = async (services: Services): Promise<Runtime> => {
  const {backend, clock, connectivity, storage} = services;
  const store = createStore();
  const queryClient = createQueryClient();
  const liveStore = new LiveStore(
    (target, observer) =>
      listenToTarget(backend.firestore, target, {
        ...observer,
        // The refusal of one listener can hold back the member's update from the same commit.
        onError: error => {
          observer.onError(error);
          sessionController.recheckMembership();
        },
      }),
    queryClient,
    clock,
  );

  const outbox = new Outbox({
    storage,
    clock,
    connectivity,
    submitEntries: async (entries, authorId) =>
      (await callFunction(backend, submitEntriesCall, {entries, authorId})).results,
    onChange: state => store.dispatch(setOutboxState(state)),
  });

  const clearLocalData = async (): Promise<void> => {
    liveStore.clear();
    await Promise.allSettled([
      clearSessionCache(storage),
      services.temporaryFiles.clear(),
      outbox.discardSent(),
    ]);
  };
  const sessionController = new SessionController(services, store, clearLocalData);

  const start = (): (() => void) => {
    const stopFunctions = [
      syncOutboxAuthor(store, outbox),
      outbox.start(),
      sessionController.start(),
      () => liveStore.clear(),
    ];
    return () => stopFunctions.forEach(stop => stop());
  };

  return {
    i18n: createI18n(await loadLanguage(services)),
    store,
    queryClient,
    liveStore,
    outbox,
    start,
  };
};
