import {NavigationContainerRefContext} from '@react-navigation/native';
import {noop} from 'es-toolkit';
import {useContext, useEffect} from 'react';

import type {NotificationContent} from '../../domain/notifications/notification';
import {useDoseReminders} from '../features/notifications/useDoseReminders';
import {useNotificationSetup} from '../features/notifications/useNotificationSetup';
import {useServices} from '../shared/ports/services';
import {getLinkAction, isLinkToRoute} from './routes/linking';

/** Runs a member's notifications. Render it after the navigator, which must mount first. */
export const NotificationHandler = () => {
  const {notifications, pushMessaging} = useServices();
  const navigation = useContext(NavigationContainerRefContext);
  useNotificationSetup();
  useDoseReminders();

  useEffect(() => {
    const openLink = (link: string): void => {
      const action = getLinkAction(link);
      if (action) {
        navigation?.dispatch(action);
      }
    };
    const displayPush = (push: NotificationContent): void => {
      if (!isLinkToRoute(push.link, navigation?.getCurrentRoute()) || push.category === 'alerts') {
        notifications.display(push).catch(noop);
      }
    };

    const unsubscribeFunctions = [
      notifications.subscribeToTaps(openLink),
      pushMessaging.subscribeToTaps(openLink),
      pushMessaging.subscribeToForegroundPushes(displayPush),
    ];
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }, [navigation, notifications, pushMessaging]);

  return null;
};
