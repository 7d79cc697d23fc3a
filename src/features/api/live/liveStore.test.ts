import {createQueryClient} from './createQueryClient';
import {getTargetKey} from './listen';
import {getLiveQueryKey, LiveStore} from './liveStore';

jest.mock('firebase/firestore', () => ({}));
jest.useFakeTimers();

const TARGET = {collection: {path: 'residents'}, filters: []};
const DOCUMENTS = [{id: 'fatima'}];

let queryClient;
let liveStore;
let listen;

const getObserver = () => listen.mock.lastCall[1];
const getState = () => queryClient.getQueryData(getLiveQueryKey(getTargetKey(TARGET)));

beforeEach(() => {
  queryClient = createQueryClient();
  listen = jest.fn(() => jest.fn());
  liveStore = new LiveStore(listen, queryClient, {getNow: () => new Date()});
  liveStore.subscribe(TARGET);
});

test('two subscribers share one listener', () => {
  liveStore.subscribe(TARGET);
  expect(listen).toHaveBeenCalledTimes(1);
});

test('an empty answer from the cache does not count as loaded', () => {
  getObserver().onCacheOnly(true);
  expect(getState().documents).toBeUndefined();
});

test('an error keeps the last documents', () => {
  getObserver().onDocuments(DOCUMENTS);
  getObserver().onError(new Error('permission-denied'));
  expect(getState()).toMatchObject({documents: DOCUMENTS, hasError: true});
});

test('a retry after an error starts a new listener', () => {
  getObserver().onError(new Error('unavailable'));
  liveStore.ensureListening(TARGET);
  expect(listen).toHaveBeenCalledTimes(2);
});

test('a restored result never replaces the server’s', () => {
  getObserver().onDocuments(DOCUMENTS);
  liveStore.restoreResult(getTargetKey(TARGET), [], new Date());
  expect(getState()).toMatchObject({documents: DOCUMENTS, staleSince: null});
});
