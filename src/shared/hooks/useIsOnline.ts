import {useSyncExternalStore} from 'react';

import {useServices} from '../ports/services';

export const useIsOnline = (): boolean => {
  const {connectivity} = useServices();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
};
