import {
  findFocusedRoute,
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationAction,
  type Route,
} from '@react-navigation/native';
import {isEqual, mapValues} from 'es-toolkit';

import {LINK_PREFIX} from '../../../domain/notifications/notification';
import type {AppRoutes} from '../../features/navigation/routes';
import {DETAIL_SCREENS} from './detailScreens';
import {TAB_SCREENS} from './tabScreens';

const LINK_CONFIG = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {screens: mapValues(TAB_SCREENS, screen => screen.path)},
    ...mapValues(DETAIL_SCREENS, screen => screen.path),
  },
} satisfies LinkingOptions<AppRoutes>['config'];

export const LINKING: LinkingOptions<AppRoutes> = {prefixes: [LINK_PREFIX], config: LINK_CONFIG};

const parseLink = (link: string): ReturnType<typeof getStateFromPath> =>
  link.startsWith(LINK_PREFIX)
    ? getStateFromPath<AppRoutes>(link.slice(LINK_PREFIX.length), LINK_CONFIG)
    : undefined;

/** Returns undefined for a link that this version of the app does not know. */
export const getLinkAction = (link: string): NavigationAction | undefined => {
  const state = parseLink(link);
  return state && getActionFromState(state, LINK_CONFIG);
};

export const isLinkToRoute = (link: string, route: Route<string> | undefined): boolean => {
  const state = parseLink(link);
  const target = state && findFocusedRoute(state);
  if (!target || !route) {
    return false;
  }
  return target.name === route.name && isEqual(target.params, route.params);
};
