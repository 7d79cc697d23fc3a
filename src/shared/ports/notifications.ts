import type {
  NotificationCategory,
  NotificationContent,
} from '../../../domain/notifications/notification';

export type NotificationChannel = {id: NotificationCategory; name: string};

export type NotificationAccess = {
  isAllowed: boolean;
  /** False if Android may deliver a reminder late, because exact alarms are not allowed. */
  hasExactAlarms: boolean;
};

/** The notifications that the device shows and schedules itself. */
export type Notifications = {
  requestPermission: () => Promise<void>;
  getAccess: () => Promise<NotificationAccess>;
  openSettings: () => Promise<void>;
  openAlarmSettings: () => Promise<void>;
  /** Creates the Android channels, or renames them. */
  saveChannels: (channels: NotificationChannel[]) => Promise<void>;
  display: (content: NotificationContent) => Promise<void>;
  /** Cancels the scheduled reminders, and schedules `content` for each of `times`. */
  replaceReminders: (times: Date[], content: NotificationContent) => Promise<void>;
  /** Cancels the scheduled reminders, and removes every notification that is showing. */
  cancelAll: () => Promise<void>;
  /** Also reports the tap that started the app. Returns a function that unsubscribes. */
  subscribeToTaps: (listener: (link: string) => void) => () => void;
};
