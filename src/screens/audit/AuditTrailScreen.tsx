import ScrollText from 'lucide-react-native/icons/scroll-text';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {AuditFilter} from '../../../domain/audit/auditFilter';
import {useAuditEvents} from '../../features/api/auditApi';
import {useAllResidents} from '../../features/api/residentsApi';
import {combineSources} from '../../shared/ui/DataView';
import {EmptyState} from '../../shared/ui/EmptyState';
import {DataList} from '../../shared/ui/screen/DataList';
import {Screen} from '../../shared/ui/screen/Screen';
import {AuditEventCard} from '../../widgets/audit/AuditEventCard';
import {AuditFilterBar} from '../../widgets/audit/AuditFilterBar';
import {useAuditText} from '../../widgets/audit/useAuditText';

export const AuditTrailScreen = () => {
  const {t} = useTranslation('audit');
  const [filter, setFilter] = useState<AuditFilter>({});
  const events = useAuditEvents(filter);
  const residents = useAllResidents();
  const getAuditText = useAuditText(residents.data ?? []);
  const source = combineSources(residents.data && events.data, [events, residents]);

  return (
    <Screen title={t('title')}>
      <DataList
        source={{...source, loadMore: events.loadMore}}
        header={
          <AuditFilterBar filter={filter} residents={residents.data ?? []} onChange={setFilter} />
        }
        renderItem={event => <AuditEventCard event={event} text={getAuditText(event)} />}
        empty={
          <EmptyState icon={ScrollText} title={t('empty.title')} message={t('empty.message')} />
        }
      />
    </Screen>
  );
};
