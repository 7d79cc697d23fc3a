import type {LinkingOptions} from '@react-navigation/native';
import {mapValues} from 'es-toolkit';

import type {AppRoutes} from '../../features/navigation/routes';
import {DETAIL_SCREENS} from './detailScreens';
import {TAB_SCREENS} from './tabScreens';

export const LINKING: LinkingOptions<AppRoutes> = {
  prefixes: ['laylak://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {screens: mapValues(TAB_SCREENS, screen => screen.path)},
      ...mapValues(DETAIL_SCREENS, screen => screen.path),
    },
  },
};
