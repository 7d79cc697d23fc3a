import {asyncNoop, noop} from 'es-toolkit';
import {v4 as createUuid} from 'uuid';

import type {NotificationContent} from '../../domain/notifications/notification';
import {createTapBuffer} from '../../src/shared/native/tapBuffer';
import type {DeviceStorage} from '../../src/shared/ports/deviceStorage';
import type {Notifications} from '../../src/shared/ports/notifications';
import type {PushMessaging} from '../../src/shared/ports/pushMessaging';

const TOKEN_KEY = 'dev/pushToken';

type Reminder = NotificationContent & {time: Date};

/** Pushes and reminders show in the dev bar's inbox, where `tapLink` opens one. */
export type NotificationStandIns = {
  pushMessaging: PushMessaging;
  /** For the browser. A phone's dev build keeps the real adapter. */
  notifications: Notifications;
  loadToken: () => Promise<string | null>;
  listReminders: () => Reminder[];
  tapLink: (link: string) => void;
};

export const createNotificationStandIns = (storage: DeviceStorage): NotificationStandIns => {
  const taps = createTapBuffer();
  const loadToken = () => storage.getItem(TOKEN_KEY);
  let reminders: Reminder[] = [];

  return {
    pushMessaging: {
      getToken: async () => {
        const token = (await loadToken()) ?? createUuid();
        await storage.setItem(TOKEN_KEY, token);
        return token;
      },
      deleteToken: () => storage.removeMany([TOKEN_KEY]),
      subscribeToTokenChanges: () => noop,
      subscribeToForegroundPushes: () => noop,
      subscribeToTaps: taps.subscribe,
    },
    notifications: {
      requestPermission: asyncNoop,
      getAccess: async () => ({isAllowed: true, hasExactAlarms: true}),
      openSettings: asyncNoop,
      openAlarmSettings: asyncNoop,
      saveChannels: asyncNoop,
      display: asyncNoop,
      replaceReminders: async (times, content) => {
        reminders = times.map(time => ({...content, time}));
      },
      cancelAll: async () => {
        reminders = [];
      },
      subscribeToTaps: () => noop,
    },
    loadToken,
    listReminders: () => reminders,
    tapLink: taps.emit,
  };
};
