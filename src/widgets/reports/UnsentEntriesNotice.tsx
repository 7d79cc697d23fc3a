import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useOutboxRecords} from '../../features/outbox/useOutbox';
import {Notice} from '../../shared/ui/Notice';

type UnsentEntriesNoticeProps = {residentId: string | undefined};

/** Warns that the server lacked some of this device's entries when the document was requested. */
export const UnsentEntriesNotice = ({residentId}: UnsentEntriesNoticeProps) => {
  const {t} = useTranslation('reports');
  const pendingRecords = useOutboxRecords(
    record => record.status === 'pending' && (!residentId || record.residentId === residentId),
  );
  const [hadPendingRecords] = useState(pendingRecords.length > 0);
  return hadPendingRecords && <Notice tone="amber" message={t('unsentEntries')} />;
};
