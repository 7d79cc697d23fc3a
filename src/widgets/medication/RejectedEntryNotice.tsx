import {useTranslation} from 'react-i18next';

import {useFormat} from '../../features/localisation/useFormat';
import type {OutboxRecord} from '../../features/outbox/outboxRecord';
import {Notice} from '../../shared/ui/Notice';

type RejectedEntryNoticeProps = {record: OutboxRecord};

/** The server refused `record`, so a dose that may have been given shows as not recorded. */
export const RejectedEntryNotice = ({record}: RejectedEntryNoticeProps) => {
  const {t} = useTranslation('doses');
  const {formatDayTime} = useFormat();

  return (
    <Notice
      tone="red"
      message={t('rejectedNotice', {
        name: record.memberName,
        medicine: record.label,
        time: formatDayTime(new Date(record.entry.at)),
      })}
    />
  );
};
