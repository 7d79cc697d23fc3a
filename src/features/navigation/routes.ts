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
import type {MessageRoutes} from './messageRoutes';
import type {OfficeRoutes} from './officeRoutes';
import type {ReportRoutes} from './reportRoutes';
import type {ResidentRoutes} from './residentRoutes';

export type TabRoutes = {
  Home: undefined;
  Round: undefined;
  Schedule: undefined;
  Residents: undefined;
  Photos: {residentId?: string} | undefined;
  Billing: undefined;
  /** On a tablet, `conversationId` selects the thread beside the list. */
  Messages: {conversationId?: string} | undefined;
  Manage: undefined;
  Me: undefined;
};

/** The screens that open above the tabs. */
export type DetailRoutes = AnnouncementRoutes &
  ReportRoutes &
  BillingRoutes &
  MediaRoutes &
  MedicationRoutes &
  MemberRoutes &
  MessageRoutes &
  OfficeRoutes &
  ResidentRoutes;

export type AppRoutes = DetailRoutes & {Tabs: NavigatorScreenParams<TabRoutes> | undefined};

export type AppScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;

export const useAppNavigation = (): NativeStackNavigationProp<AppRoutes> => useNavigation();
