import {
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import type {ReactNode} from 'react';

import type {AppRoutes} from '../../features/navigation/routes';
import {useDirection} from '../../shared/hooks/useLanguage';
import {colors} from '../../shared/theme/colors';

const THEME: Theme = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, primary: colors.blue, background: colors.page},
};

type NavigationRootProps = {linking?: LinkingOptions<AppRoutes>; children: ReactNode};

export const NavigationRoot = ({linking, children}: NavigationRootProps) => (
  <NavigationContainer
    theme={THEME}
    direction={useDirection()}
    linking={linking}
    documentTitle={{enabled: false}}
  >
    {children}
  </NavigationContainer>
);
