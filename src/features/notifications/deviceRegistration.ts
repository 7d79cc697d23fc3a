import {noop, withTimeout} from 'es-toolkit';

import type {DeviceToken} from '../../../domain/notifications/deviceToken';
import {MINUTE_MS, SECOND_MS} from '../../../domain/time/duration';
import type {Services} from '../../shared/ports/services';
import {removeDeviceToken, saveDeviceToken} from '../api/notificationsApi';

/** Outside the session cache: it must outlast a sign-out until the token is invalidated. */
const STORAGE_KEY = 'pushRegistration/v1';

const RETRY_DELAY_MS = MINUTE_MS;
const REMOVAL_TIMEOUT_MS = 2 * SECOND_MS;

type RegistrationServices = Pick<
  Services,
  'backend' | 'connectivity' | 'notifications' | 'pushMessaging' | 'storage'
>;

type DeviceOwner = Pick<DeviceToken, 'facilityId' | 'memberId' | 'language'>;

type StoredRegistration = Pick<DeviceToken, 'memberId' | 'token'>;

const loadRegistration = async ({
  storage,
}: RegistrationServices): Promise<StoredRegistration | null> =>
  JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null') as StoredRegistration | null;

/**
 * Call it before signing out, while the rules still allow the deletion. If it fails, the server
 * drops the document once Firebase reports that its token is dead.
 */
export const removeServerRegistration = async (services: RegistrationServices): Promise<void> => {
  const registration = await loadRegistration(services);
  if (registration && services.connectivity.isOnline()) {
    await withTimeout(() => removeDeviceToken(services.backend, registration), REMOVAL_TIMEOUT_MS);
  }
};

/** Keeps the device's push token registered to the signed-in member, and to nobody else. */
export class DeviceRegistration {
  /** Undefined until the session is known. Null while no member is signed in. */
  private owner: DeviceOwner | null | undefined;
  private lastSync = Promise.resolve();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly services: RegistrationServices) {}

  /** Returns a function that stops the registration from following changes. */
  start(): () => void {
    const {connectivity, pushMessaging} = this.services;
    const unsubscribeFunctions = [
      pushMessaging.subscribeToTokenChanges(() => this.enqueueSync()),
      connectivity.subscribe(() => this.retryTimer !== undefined && this.enqueueSync()),
    ];
    return () => {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      this.cancelRetry();
    };
  }

  setOwner(owner: DeviceOwner | null): Promise<void> {
    const isOtherMember = this.owner && this.owner.memberId !== owner?.memberId;
    if (owner === null || isOtherMember) {
      this.services.notifications.cancelAll().catch(noop);
    }
    this.owner = owner;
    return this.enqueueSync();
  }

  private enqueueSync(): Promise<void> {
    this.cancelRetry();
    this.lastSync = this.lastSync.then(() => this.syncToken()).catch(() => this.scheduleRetry());
    return this.lastSync;
  }

  private async syncToken(): Promise<void> {
    const {backend, pushMessaging, storage} = this.services;
    const {owner} = this;
    if (owner === undefined) {
      return;
    }

    // Delivery stays off until the previous member's token is invalid, so no two share a token.
    const previous = await loadRegistration(this.services);
    if (previous && previous.memberId !== owner?.memberId) {
      await pushMessaging.deleteToken();
      await storage.removeMany([STORAGE_KEY]);
    }

    const token = owner && (await pushMessaging.getToken());
    if (token && owner === this.owner) {
      await storage.setItem(STORAGE_KEY, JSON.stringify({memberId: owner.memberId, token}));
      // Not awaited: offline, the write stays pending and would hold up a sign-out's sync.
      saveDeviceToken(backend, {...owner, token}).catch(() => this.scheduleRetry());
    }
  }

  private scheduleRetry(): void {
    this.cancelRetry();
    this.retryTimer = setTimeout(() => this.enqueueSync(), RETRY_DELAY_MS);
  }

  private cancelRetry(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }
}
