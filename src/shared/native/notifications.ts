import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import {difference, inRange, Mutex, noop, once} from 'es-toolkit';
import {Linking, Platform} from 'react-native';

import type {NotificationContent} from '../../../domain/notifications/notification';
import {HOUR_MS} from '../../../domain/time/duration';
import type {NotificationAccess, Notifications} from '../ports/notifications';
import {colors} from '../theme/colors';
import {createTapBuffer} from './tapBuffer';

const REMINDER_ID_PREFIX = 'reminder-';

const buildNotification = (
  id: string,
  {title, body, category, link}: NotificationContent,
): Notification => ({
  id,
  title,
  body,
  data: {link},
  android: {
    channelId: category,
    smallIcon: 'ic_notification',
    color: colors.violet,
    // Without a press action, a tap does not open the app.
    pressAction: {id: 'default'},
  },
  ios: {sound: 'default', threadId: category},
});

const getAccess = async (): Promise<NotificationAccess> => {
  const {authorizationStatus, android} = await notifee.getNotificationSettings();
  return {
    isAllowed: authorizationStatus !== AuthorizationStatus.DENIED,
    hasExactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
};

const getReminderId = (time: Date): string => `${REMINDER_ID_PREFIX}${time.getTime()}`;

/** Android can deliver an inexact alarm up to an hour late. */
const isAwaitingDelivery = (reminderId: string): boolean =>
  inRange(Date.now() - Number(reminderId.slice(REMINDER_ID_PREFIX.length)), HOUR_MS);

/** On Android, cancelling all resolves early and can delete reminders that are created next. */
const cancelOtherReminders = async (times: Date[]): Promise<void> => {
  const otherIds = difference(await notifee.getTriggerNotificationIds(), times.map(getReminderId));
  await notifee.cancelTriggerNotifications(otherIds.filter(id => !isAwaitingDelivery(id)));
};

const scheduleReminders = async (times: Date[], content: NotificationContent): Promise<void> => {
  // Android drops an exact alarm that the user has not allowed.
  const alarmType = (await getAccess()).hasExactAlarms
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

  await cancelOtherReminders(times);
  for (const time of times) {
    const timestamp = time.getTime();
    // Notifee throws for a time that has passed.
    if (timestamp > Date.now()) {
      await notifee.createTriggerNotification(buildNotification(getReminderId(time), content), {
        type: TriggerType.TIMESTAMP,
        timestamp,
        alarmManager: {type: alarmType},
      });
    }
  }
};

/** Call it while the entry module loads: Android can deliver an event before any component mounts. */
export const createNotifications = (): Notifications => {
  const taps = createTapBuffer();
  const scheduleMutex = new Mutex();

  const emitTap = (notification: Notification | undefined): void => {
    const link = notification?.data?.link;
    if (typeof link === 'string') {
      taps.emit(link);
    }
  };

  const handleEvent = async ({type, detail}: Event): Promise<void> => {
    if (type === EventType.PRESS) {
      emitTap(detail.notification);
    }
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  // Android returns the same tap at every call, which would replay it to the next member.
  const emitInitialTap = once(() =>
    notifee.getInitialNotification().then(initial => emitTap(initial?.notification), noop),
  );

  // Keeps a sign-out's cancellation from overtaking reminders that are still being scheduled.
  const runExclusively = async (action: () => Promise<void>): Promise<void> => {
    await scheduleMutex.acquire();
    await action().finally(() => scheduleMutex.release());
  };

  return {
    getAccess,
    requestPermission: async () => {
      await notifee.requestPermission();
    },
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    saveChannels: channels =>
      notifee.createChannels(
        channels.map(channel => ({
          ...channel,
          importance: AndroidImportance.HIGH,
          sound: 'default',
        })),
      ),
    display: async content => {
      await notifee.displayNotification(buildNotification(content.link, content));
    },
    replaceReminders: (times, content) => runExclusively(() => scheduleReminders(times, content)),
    cancelAll: () => runExclusively(() => notifee.cancelAllNotifications()),
    subscribeToTaps: listener => {
      // iOS reports the tap that started the app as an event.
      if (Platform.OS === 'android') {
        emitInitialTap();
      }
      return taps.subscribe(listener);
    },
  };
};
