import {noop} from 'es-toolkit';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import {useTranslation} from 'react-i18next';

import {useOutboxRecords} from '../../features/outbox/useOutbox';
import {useAppSelector} from '../../features/redux/store';
import {EmptyState} from '../../shared/ui/EmptyState';
import {Notice} from '../../shared/ui/Notice';
import {DataList} from '../../shared/ui/screen/DataList';
import {Screen} from '../../shared/ui/screen/Screen';
import {OutboxRecordCard} from '../../widgets/outbox/OutboxRecordCard';

export const OutboxScreen = () => {
  const {t} = useTranslation('outbox');
  const hasUnreadableRecords = useAppSelector(state => state.outbox.hasUnreadableRecords);
  const rejected = useOutboxRecords(record => record.status === 'rejected');
  const pending = useOutboxRecords(record => record.status === 'pending');
  const items = [...rejected, ...pending].map(record => ({id: record.entry.clientId, record}));

  return (
    <Screen title={t('title')} width="form">
      {hasUnreadableRecords && <Notice tone="red" message={t('unreadable')} />}
      <DataList
        source={{data: items, hasError: false, retry: noop}}
        renderItem={({id, record}) => <OutboxRecordCard key={id} record={record} />}
        empty={
          <EmptyState icon={CloudCheck} title={t('empty.title')} message={t('empty.message')} />
        }
      />
    </Screen>
  );
};
