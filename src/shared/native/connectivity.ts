import NetInfo from '@react-native-community/netinfo';

import type {Connectivity} from '../ports/connectivity';

export const createConnectivity = (): Connectivity => {
  // The reachability probe would contact a third party. Call timeouts detect a dead link instead.
  NetInfo.configure({reachabilityShouldRun: () => false});

  let isOnline = true;
  NetInfo.addEventListener(state => {
    isOnline = state.isConnected !== false;
  });

  return {isOnline: () => isOnline, subscribe: listener => NetInfo.addEventListener(listener)};
};
