import {noop} from 'es-toolkit';
import {connectAuthEmulator, type Persistence} from 'firebase/auth';
import {connectFirestoreEmulator, disableNetwork, enableNetwork} from 'firebase/firestore';
import {connectFunctionsEmulator, httpsCallable} from 'firebase/functions';

import {createBackend} from '../../src/features/api/createBackend';
import type {Services} from '../../src/shared/ports/services';
import {createObservable, type Observable} from '../../src/shared/state/observable';
import {createHttpMediaStore} from '../media/httpMediaStore';
import {API_KEY, LINK_DOMAIN, type Ports, PROJECT_ID, REGION} from '../settings';
import type {DevInbox} from './devInbox';
import {createNotificationStandIns, type NotificationStandIns} from './notificationStandIns';

const CLOCK_POLL_INTERVAL_MS = 1000;

/** The stand-ins that the browser and phone dev entries share, with the dev bar's controls. */
export type DevEnvironment = {
  services: Pick<
    Services,
    'backend' | 'clock' | 'connectivity' | 'mediaStore' | 'pushMessaging' | 'storage'
  >;
  notificationStandIns: NotificationStandIns;
  devServerOrigin: string;
  isOffline: Observable<boolean>;
  syncClock: () => Promise<void>;
  setClock: (now: Date | null) => Promise<void>;
  fetchInbox: () => Promise<DevInbox>;
};

type DevOptions = {
  host: string;
  ports: Ports;
  persistence: Persistence;
  storage: Services['storage'];
  projectId?: string;
};

const realFetch = globalThis.fetch.bind(globalThis);

export const createDevEnvironment = ({
  host,
  ports,
  persistence,
  storage,
  projectId = PROJECT_ID,
}: DevOptions): DevEnvironment => {
  const devServerOrigin = `http://${host}:${ports.devServer}`;
  const isOffline = createObservable(false);
  const clockOffsetMs = createObservable(0);
  const notificationStandIns = createNotificationStandIns(storage);

  globalThis.fetch = (input, init) =>
    isOffline.get()
      ? Promise.reject(new TypeError('The dev bar is set to offline'))
      : realFetch(input as RequestInfo, init);

  const backend = createBackend(
    {firebase: {apiKey: API_KEY, projectId}, region: REGION, linkDomain: LINK_DOMAIN},
    persistence,
  );
  connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, {disableWarnings: true});
  connectFirestoreEmulator(backend.firestore, host, ports.firestore);
  connectFunctionsEmulator(backend.functions, host, ports.functions);
  isOffline.subscribe(() =>
    isOffline.get() ? disableNetwork(backend.firestore) : enableNetwork(backend.firestore),
  );

  // The media store does not use fetch, so it goes offline here.
  const getMediaToken = async (): Promise<string | undefined> => {
    if (isOffline.get()) {
      throw new TypeError('The dev bar is set to offline');
    }
    return backend.auth.currentUser?.getIdToken();
  };

  const fetchJson = async <Body>(path: string): Promise<Body> =>
    (await realFetch(devServerOrigin + path)).json() as Promise<Body>;

  const syncClock = async (): Promise<void> =>
    clockOffsetMs.set((await fetchJson<{offsetMs: number}>('/clock')).offsetMs);
  setInterval(() => syncClock().catch(noop), CLOCK_POLL_INTERVAL_MS);

  return {
    services: {
      backend,
      clock: {
        getNow: () => new Date(Date.now() + clockOffsetMs.get()),
        subscribe: clockOffsetMs.subscribe,
      },
      connectivity: {isOnline: () => !isOffline.get(), subscribe: isOffline.subscribe},
      mediaStore: createHttpMediaStore(devServerOrigin, getMediaToken),
      pushMessaging: notificationStandIns.pushMessaging,
      storage,
    },
    notificationStandIns,
    devServerOrigin,
    isOffline,
    syncClock,
    setClock: async now => {
      await httpsCallable(backend.functions, 'devSetClock')({now: now?.toISOString() ?? null});
      await syncClock();
    },
    fetchInbox: () => fetchJson('/inbox'),
  };
};
