import {saveDeviceToken} from '../api/notificationsApi';
import {DeviceRegistration} from './deviceRegistration';

jest.mock('../api/notificationsApi', () => ({saveDeviceToken: jest.fn()}));
jest.useFakeTimers();

const NURSE = {facilityId: 'cedar', memberId: 'nurse', language: 'en'};
const CARER = {facilityId: 'cedar', memberId: 'carer', language: 'en'};

/** Behaves as the push-token module's specification says. */
const createDevice = () => {
  const storedItems = new Map();
  const device = {isOnline: true, isDeliveryOn: false, tokenNumber: 1};
  device.services = {
    storage: {
      getItem: async key => storedItems.get(key) ?? null,
      setItem: async (key, value) => storedItems.set(key, value),
      removeMany: async keys => keys.forEach(key => storedItems.delete(key)),
    },
    connectivity: {
      subscribe: listener => {
        device.emitConnectivityChange = listener;
        return jest.fn();
      },
    },
    notifications: {cancelAll: jest.fn().mockResolvedValue()},
    pushMessaging: {
      getToken: async () => {
        device.isDeliveryOn = true;
        return `token${device.tokenNumber}`;
      },
      deleteToken: async () => {
        device.isDeliveryOn = false;
        if (!device.isOnline) {
          throw new Error('SERVICE_NOT_AVAILABLE');
        }
        device.tokenNumber += 1;
      },
      subscribeToTokenChanges: listener => {
        device.emitTokenChange = listener;
        return jest.fn();
      },
    },
  };
  return device;
};

const getLastSavedDevice = () => saveDeviceToken.mock.lastCall[1];

let device;
let registration;

const startApp = () => {
  jest.clearAllTimers();
  registration = new DeviceRegistration(device.services);
  registration.start();
};

beforeEach(async () => {
  saveDeviceToken.mockReset().mockResolvedValue();
  device = createDevice();
  startApp();
  await registration.setOwner(NURSE);
});

test('registers the token for the signed-in member', () => {
  expect(getLastSavedDevice()).toEqual({...NURSE, token: 'token1'});
});

test('a change of language keeps the token and the reminders', async () => {
  await registration.setOwner({...NURSE, language: 'ar'});

  expect(getLastSavedDevice()).toMatchObject({token: 'token1', language: 'ar'});
  expect(device.services.notifications.cancelAll).not.toHaveBeenCalled();
});

test('registers a token that Firebase has replaced', async () => {
  device.tokenNumber = 7;
  await device.emitTokenChange();

  expect(getLastSavedDevice()).toEqual({...NURSE, token: 'token7'});
});

test('a write that is still pending does not hold up a sign-out', async () => {
  saveDeviceToken.mockReturnValue(new Promise(() => {}));
  await registration.setOwner({...NURSE, language: 'fr'});

  await registration.setOwner(null);

  expect(device.isDeliveryOn).toBe(false);
});

describe('after an offline sign-out', () => {
  beforeEach(() => {
    device.isOnline = false;
    return registration.setOwner(null);
  });

  test('delivery is off and the reminders are cancelled', () => {
    expect(device.isDeliveryOn).toBe(false);
    expect(device.services.notifications.cancelAll).toHaveBeenCalled();
  });

  test('delivery stays off for the next member while the old token is valid', async () => {
    startApp();
    await registration.setOwner(CARER);

    expect(device.isDeliveryOn).toBe(false);
  });

  test('the next member gets a new token on reconnect', async () => {
    await registration.setOwner(CARER);

    device.isOnline = true;
    await device.emitConnectivityChange();

    expect(getLastSavedDevice()).toEqual({...CARER, token: 'token2'});
  });

  test('the deletion is retried without a connectivity event', async () => {
    device.isOnline = true;
    await jest.runOnlyPendingTimersAsync();

    expect(device.tokenNumber).toBe(2);
  });
});
