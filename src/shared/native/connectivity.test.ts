import {DeviceEventEmitter} from 'react-native';

import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: () => new Promise(() => {}),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const emitNetworkChange = isConnected =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {type: 'wifi', isConnected});

test('assumes a connection until the system has answered', () => {
  expect(createConnectivity().isOnline()).toBe(true);
});

test('a listener already sees the new state when it is called', () => {
  const connectivity = createConnectivity();
  const observedStates = [];
  connectivity.subscribe(() => observedStates.push(connectivity.isOnline()));

  emitNetworkChange(false);
  emitNetworkChange(true);

  expect(observedStates[0]).toBe(false);
  expect(observedStates.at(-1)).toBe(true);
});

test('sends no reachability probe to a third party', () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({status: 204});
  createConnectivity();

  emitNetworkChange(true);

  expect(fetchSpy).not.toHaveBeenCalled();
});
