import {hasRight, type Right, type Role} from '../access/rights';

/** Each category is a toggle in the settings and a notification channel on Android. */
export const NOTIFICATION_CATEGORIES = [
  'alerts',
  'doseReminders',
  'messages',
  'photos',
  'invoices',
  'announcements',
] as const;

export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

/** The device schedules dose reminders itself. The server pushes the other categories. */
export type PushCategory = Exclude<NotificationCategory, 'doseReminders'>;

export type NotificationText = {title: string; body: string};

export type NotificationContent = NotificationText & {category: string; link: string};

export const LINK_PREFIX = 'laylak://';

const RIGHT_BY_CATEGORY: Record<NotificationCategory, Right> = {
  alerts: 'closeAlerts',
  doseReminders: 'recordDoses',
  messages: 'useApp',
  photos: 'readFamilySummary',
  invoices: 'readFamilySummary',
  announcements: 'useApp',
};

export const listRoleCategories = (role: Role): NotificationCategory[] =>
  NOTIFICATION_CATEGORIES.filter(category => hasRight(role, RIGHT_BY_CATEGORY[category]));
