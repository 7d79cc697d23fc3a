import type {DeviceStorage} from '../../shared/ports/deviceStorage';
import type {Membership} from '../redux/sessionSlice';

/** Every storage key with this prefix is removed at sign-out and when role or links change. */
export const SESSION_CACHE_PREFIX = 'cache/';

const MEMBERSHIP_KEY = `${SESSION_CACHE_PREFIX}membership/v1`;

export const listStorageKeys = async (storage: DeviceStorage, prefix: string): Promise<string[]> =>
  (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

export const clearSessionCache = async (storage: DeviceStorage): Promise<void> =>
  storage.removeMany(await listStorageKeys(storage, SESSION_CACHE_PREFIX));

export const storeMembership = (storage: DeviceStorage, membership: Membership): Promise<void> =>
  storage.setItem(MEMBERSHIP_KEY, JSON.stringify(membership));

/** Returns the last known membership, with which the app starts when there is no network. */
export const loadMembership = async (storage: DeviceStorage): Promise<Membership | null> =>
  JSON.parse((await storage.getItem(MEMBERSHIP_KEY)) ?? 'null') as Membership | null;
