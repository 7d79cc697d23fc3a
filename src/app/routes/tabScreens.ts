import type {LucideIcon} from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUser from 'lucide-react-native/icons/circle-user';
import House from 'lucide-react-native/icons/house';
import ImageIcon from 'lucide-react-native/icons/image';
import Menu from 'lucide-react-native/icons/menu';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pill from 'lucide-react-native/icons/pill';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Users from 'lucide-react-native/icons/users';
import type {ComponentType} from 'react';

import type {Role} from '../../../domain/access/rights';
import type {TabRoutes} from '../../features/navigation/routes';
import {BillingScreen} from '../../screens/billing/BillingScreen';
import {HomeScreen} from '../../screens/home/HomeScreen';
import {RoundScreen} from '../../screens/medication/RoundScreen';
import {WeekScreen} from '../../screens/medication/WeekScreen';
import {MessagesScreen} from '../../screens/messages/MessagesScreen';
import {FamilyPhotosScreen} from '../../screens/photos/FamilyPhotosScreen';
import {ResidentsScreen} from '../../screens/residents/ResidentsScreen';
import {ManageScreen} from '../../screens/settings/ManageScreen';
import {SettingsScreen} from '../../screens/settings/SettingsScreen';
import {MessagesTabBadge} from '../../widgets/messages/UnreadBadge';

type TabScreen = {
  component: ComponentType;
  icon: LucideIcon;
  path: string;
  /** Drawn over the icon, for an unread count. */
  badge?: ComponentType;
};

export const TAB_SCREENS: Record<keyof TabRoutes, TabScreen> = {
  Home: {component: HomeScreen, icon: House, path: ''},
  Round: {component: RoundScreen, icon: Pill, path: 'round'},
  Schedule: {component: WeekScreen, icon: CalendarDays, path: 'schedule'},
  Residents: {component: ResidentsScreen, icon: Users, path: 'residents'},
  Photos: {component: FamilyPhotosScreen, icon: ImageIcon, path: 'photos'},
  Billing: {component: BillingScreen, icon: ReceiptText, path: 'billing'},
  Messages: {
    component: MessagesScreen,
    icon: MessageCircle,
    path: 'messages',
    badge: MessagesTabBadge,
  },
  Manage: {component: ManageScreen, icon: Menu, path: 'manage'},
  Me: {component: SettingsScreen, icon: CircleUser, path: 'me'},
};

export const TABS_BY_ROLE: Record<Role, (keyof TabRoutes)[]> = {
  admin: ['Home', 'Residents', 'Billing', 'Messages', 'Manage'],
  doctor: ['Home', 'Residents', 'Round', 'Messages', 'Me'],
  nurse: ['Home', 'Round', 'Residents', 'Messages', 'Me'],
  care: ['Home', 'Schedule', 'Residents', 'Messages', 'Me'],
  general: ['Home', 'Residents', 'Messages', 'Me'],
  family: ['Home', 'Messages', 'Photos', 'Billing', 'Me'],
};
