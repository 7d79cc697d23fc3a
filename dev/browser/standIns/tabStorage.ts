import {createStore, delMany, get, getMany, keys, set, setMany} from 'idb-keyval';

import type {DeviceStorage} from '../../../src/shared/ports/deviceStorage';

const DATABASE_NAME_KEY = 'dev/storageName';

/** One IndexedDB database per tab. sessionStorage's 5 MB would not hold a large home's round. */
export const createTabStorage = (): DeviceStorage => {
  const databaseName = sessionStorage.getItem(DATABASE_NAME_KEY) ?? `laylak-${crypto.randomUUID()}`;
  sessionStorage.setItem(DATABASE_NAME_KEY, databaseName);
  const store = createStore(databaseName, 'items');

  return {
    getItem: async key => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    getAllKeys: () => keys<string>(store),
    getMany: async itemKeys => {
      const values = await getMany<string | undefined>(itemKeys, store);
      return Object.fromEntries(itemKeys.map((key, index) => [key, values[index] ?? null]));
    },
    setMany: entries => setMany(Object.entries(entries), store),
    removeMany: itemKeys => delMany(itemKeys, store),
  };
};
