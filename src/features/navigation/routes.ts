import type {NavigatorScreenParams} from '@react-navigation/native';
import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type {AnnouncementRoutes} from './announcementRoutes';
import type {BillingRoutes} from './billingRoutes';
import type {MediaRoutes} from './mediaRoutes';
import type {MedicationRoutes} from './medicationRoutes';
import type {MemberRoutes} from './memberRoutes';
import type {OfficeRoutes} from './officeRoutes';
import type {ResidentRoutes} from './residentRoutes';

export type TabRoutes = {
  Home: undefined;
  Round: undefined;
  Schedule: undefined;
  Residents: undefined;
  Photos: {residentId?: string} | undefined;
  Billing: undefined;
  Manage: undefined;
  Me: undefined;
};

/** The screens that open above the tabs. */
export type DetailRoutes = AnnouncementRoutes &
  BillingRoutes &
  MediaRoutes &
  MedicationRoutes &
  MemberRoutes &
  OfficeRoutes &
  ResidentRoutes;

export type AppRoutes = DetailRoutes & {Tabs: NavigatorScreenParams<TabRoutes> | undefined};

export type AppScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;

export const useAppNavigation = (): NativeStackNavigationProp<AppRoutes> => useNavigation();
