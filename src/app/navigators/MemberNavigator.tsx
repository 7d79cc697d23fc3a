import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';

import {hasRight} from '../../../domain/access/rights';
import {useMember} from '../../features/session/useSession';
import {DETAIL_SCREENS} from '../routes/detailScreens';
import {TAB_SCREENS, TABS_BY_ROLE} from '../routes/tabScreens';
import {renderInErrorBoundary} from './ScreenErrorBoundary';
import {TabBar} from './TabBar';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const SCREEN_OPTIONS = {headerShown: false};

const RoleTabs = () => (
  <Tab.Navigator
    screenOptions={SCREEN_OPTIONS}
    screenLayout={renderInErrorBoundary}
    tabBar={props => <TabBar {...props} />}
  >
    {TABS_BY_ROLE[useMember().role].map(name => (
      <Tab.Screen key={name} name={name} component={TAB_SCREENS[name].component} />
    ))}
  </Tab.Navigator>
);

/** Registers only the screens that the member's role may open, so no link can reach another. */
export const MemberNavigator = () => {
  const {role} = useMember();
  const allowedScreens = Object.entries(DETAIL_SCREENS).filter(([, screen]) =>
    hasRight(role, screen.right),
  );

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderInErrorBoundary}>
      <Stack.Screen name="Tabs" component={RoleTabs} />
      {allowedScreens.map(([name, screen]) => (
        <Stack.Screen key={name} name={name} component={screen.component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
};
