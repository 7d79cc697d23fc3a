import {useCallback, useEffect, useState} from 'react';

import {getLocalDate, getLocalTime} from '../../domain/time/zone';
import {DEMO_TIMEZONE} from '../demo/demoHome';
import type {DevEnvironment} from './createDevEnvironment';
import {DevButton} from './DevButton';
import type {DevInbox, SentMail} from './devInbox';

const MAIL_SUBJECTS: Record<string, string> = {
  EMAIL_SIGNIN: 'Sign-in link',
  PASSWORD_RESET: 'Password reset',
};
const MAX_ITEM_COUNT = 8;

type DeviceInbox = DevInbox & {
  reminders: ReturnType<DevEnvironment['notificationStandIns']['listReminders']>;
};

/** Fetches everyone's mails, and this device's pushes and reminders. */
const fetchDeviceInbox = async (environment: DevEnvironment): Promise<DeviceInbox> => {
  const reminders = environment.notificationStandIns.listReminders();
  const {mails, pushes} = await environment.fetchInbox();
  const token = await environment.notificationStandIns.loadToken();
  return {reminders, mails, pushes: pushes.filter(push => push.token === token)};
};

const formatReminderTime = (time: Date): string =>
  `${getLocalDate(time, DEMO_TIMEZONE)} ${getLocalTime(time, DEMO_TIMEZONE)}`;

type InboxPanelProps = {environment: DevEnvironment; onOpenMail: (mail: SentMail) => void};

export const InboxPanel = ({environment, onOpenMail}: InboxPanelProps) => {
  const {tapLink} = environment.notificationStandIns;
  const [inbox, setInbox] = useState<DeviceInbox | null>(null);
  const nextReminder = inbox?.reminders[0];
  const refreshInbox = useCallback(() => {
    fetchDeviceInbox(environment).then(setInbox);
  }, [environment]);
  useEffect(refreshInbox, [refreshInbox]);

  return (
    <>
      <DevButton label="Refresh" onPress={refreshInbox} />
      {nextReminder && (
        <DevButton
          label={`Next reminder, ${formatReminderTime(nextReminder.time)}: ${nextReminder.title}`}
          isActive
          onPress={() => tapLink(nextReminder.link)}
        />
      )}
      {inbox?.pushes.slice(0, MAX_ITEM_COUNT).map((push, index) => (
        <DevButton
          key={index}
          label={`Push: ${push.notification.title}`}
          isActive
          onPress={() => tapLink(push.data.link)}
        />
      ))}
      {inbox?.mails.slice(0, MAX_ITEM_COUNT).map(mail => (
        <DevButton
          key={mail.oobLink}
          label={`${MAIL_SUBJECTS[mail.requestType] ?? mail.requestType} for ${mail.email}`}
          isActive
          onPress={() => onOpenMail(mail)}
        />
      ))}
    </>
  );
};
