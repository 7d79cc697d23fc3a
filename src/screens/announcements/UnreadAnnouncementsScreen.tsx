import CheckCheck from 'lucide-react-native/icons/check-check';
import {useTranslation} from 'react-i18next';

import {useAnnouncementsById, useIncompleteReaderships} from '../../features/api/announcementsApi';
import {combineSources} from '../../shared/ui/DataView';
import {EmptyState} from '../../shared/ui/EmptyState';
import {Screen} from '../../shared/ui/screen/Screen';
import {AnnouncementList} from '../../widgets/announcements/AnnouncementList';

/** The list behind the dashboard's tile. */
export const UnreadAnnouncementsScreen = () => {
  const {t} = useTranslation('announcements');
  const readerships = useIncompleteReaderships();
  const announcements = useAnnouncementsById(readerships.data?.map(({id}) => id) ?? []);

  return (
    <Screen title={t('unread.title')}>
      <AnnouncementList
        source={combineSources(readerships.data && announcements.data, [
          readerships,
          announcements,
        ])}
        empty={
          <EmptyState
            icon={CheckCheck}
            title={t('unread.emptyTitle')}
            message={t('unread.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};
