import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';

import {HOUR_MS} from '../../../domain/time/duration';
import {createNotifications} from './notifications';

// Only the native module is replaced, so Notifee's own validation checks every argument.
jest.mock('@notifee/react-native', () => {
  jest.requireActual('react-native').NativeModules.NotifeeApiModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotifications: jest.fn().mockResolvedValue(),
    cancelTriggerNotificationsWithIds: jest.fn().mockResolvedValue(),
    getTriggerNotificationIds: jest.fn().mockResolvedValue([]),
    createTriggerNotification: jest.fn().mockResolvedValue(),
    displayNotification: jest.fn().mockResolvedValue(),
  };
  return jest.requireActual('@notifee/react-native');
});

const CONTENT = {title: 'Round', body: 'Now', category: 'doseReminders', link: 'laylak://round'};

const nativeModule = NativeModules.NotifeeApiModule;
const notifications = createNotifications();

const addHoursToNow = hourCount => new Date(Date.now() + hourCount * HOUR_MS);

const mockSettings = ({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
} = {}) =>
  jest
    .spyOn(notifee, 'getNotificationSettings')
    .mockResolvedValue({authorizationStatus, android: {alarm}});

const emitEvent = type =>
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type,
    detail: {notification: {data: {link: CONTENT.link}}},
  });

const listBufferedTaps = () => {
  const links = [];
  const unsubscribe = notifications.subscribeToTaps(link => links.push(link));
  unsubscribe();
  return links;
};

const listTriggers = () =>
  nativeModule.createTriggerNotification.mock.calls.map(([, trigger]) => trigger);

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
  mockSettings();
});

test('schedules the reminders that lie in the future', async () => {
  const futureTime = addHoursToNow(1);

  await notifications.replaceReminders([addHoursToNow(-1), futureTime], CONTENT);

  expect(listTriggers()).toMatchObject([{timestamp: futureTime.getTime()}]);
});

test('cancels only the reminders that are neither requested nor awaiting a late delivery', async () => {
  const times = [-0.1, 1, 2].map(addHoursToNow);
  const ids = times.map(time => `reminder-${time.getTime()}`);
  nativeModule.getTriggerNotificationIds.mockResolvedValueOnce(ids);

  await notifications.replaceReminders([times[1]], CONTENT);

  expect(nativeModule.cancelTriggerNotificationsWithIds).toHaveBeenCalledWith([ids[2]]);
});

test('schedules an inexact alarm when exact alarms are denied', async () => {
  mockSettings({alarm: AndroidNotificationSetting.DISABLED});

  await notifications.replaceReminders([addHoursToNow(1)], CONTENT);

  expect(listTriggers()).toMatchObject([
    {alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE}},
  ]);
});

test('a cancellation waits for reminders that are still being scheduled', async () => {
  notifications.replaceReminders([addHoursToNow(1)], CONTENT);
  await notifications.cancelAll();

  const [scheduleOrder] = nativeModule.createTriggerNotification.mock.invocationCallOrder;
  const [cancelOrder] = nativeModule.cancelAllNotifications.mock.invocationCallOrder;
  expect(cancelOrder).toBeGreaterThan(scheduleOrder);
});

test('displays a notification with its link', async () => {
  await notifications.display(CONTENT);

  expect(nativeModule.displayNotification.mock.lastCall).toMatchObject([
    {title: CONTENT.title, data: {link: CONTENT.link}},
  ]);
});

test('reports a denied permission', async () => {
  mockSettings({authorizationStatus: AuthorizationStatus.DENIED});
  expect(await notifications.getAccess()).toMatchObject({isAllowed: false});
});

test('reports a tap from before the subscription, once', () => {
  emitEvent(EventType.PRESS);

  expect(listBufferedTaps()).toEqual([CONTENT.link]);
  expect(listBufferedTaps()).toEqual([]);
});

test('does not report a dismissal as a tap', () => {
  emitEvent(EventType.DISMISSED);
  expect(listBufferedTaps()).toEqual([]);
});

test('reports the notification that started the app on Android, once', async () => {
  Platform.OS = 'android';
  jest
    .spyOn(notifee, 'getInitialNotification')
    .mockResolvedValue({notification: {data: {link: CONTENT.link}}});

  expect(await new Promise(notifications.subscribeToTaps)).toBe(CONTENT.link);
  listBufferedTaps();
  expect(notifee.getInitialNotification).toHaveBeenCalledTimes(1);
});
