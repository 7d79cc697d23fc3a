import type {DeviceStorage} from '../../../src/shared/ports/deviceStorage';

export const createTabStorage = (): DeviceStorage => ({
  getItem: async key => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  getAllKeys: async () => Object.keys(sessionStorage),
  getMany: async keys => Object.fromEntries(keys.map(key => [key, sessionStorage.getItem(key)])),
  setMany: async entries =>
    Object.entries(entries).forEach(([key, value]) => sessionStorage.setItem(key, value)),
  removeMany: async keys => keys.forEach(key => sessionStorage.removeItem(key)),
});
