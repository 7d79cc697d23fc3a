import {useEffect, useState} from 'react';

import type {DevEnvironment} from './createDevEnvironment';
import {DevButton} from './DevButton';
import type {DevInbox, SentMail} from './devInbox';

const MAIL_SUBJECTS: Record<string, string> = {
  EMAIL_SIGNIN: 'Sign-in link',
  PASSWORD_RESET: 'Password reset',
};
const MAX_ITEM_COUNT = 8;

type InboxPanelProps = {environment: DevEnvironment; onOpenMail: (mail: SentMail) => void};

export const InboxPanel = ({environment, onOpenMail}: InboxPanelProps) => {
  const [inbox, setInbox] = useState<DevInbox | null>(null);
  useEffect(() => {
    environment.fetchInbox().then(setInbox);
  }, [environment]);

  return (
    <>
      <DevButton label="Refresh" onPress={() => environment.fetchInbox().then(setInbox)} />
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
