import {useTranslation} from 'react-i18next';

import {useLatestAnnouncements, useUnreadIds} from '../../features/api/announcementsApi';
import {useAppNavigation} from '../../features/navigation/routes';
import {Button} from '../../shared/ui/Button';
import {CaptionedGroup, RowsCard} from '../../shared/ui/Card';
import {LoadStatus} from '../../shared/ui/DataView';
import {AnnouncementRow} from './AnnouncementRow';
import {NoAnnouncements} from './NoAnnouncements';

type LatestAnnouncementsProps = {
  /** At most 5. */
  rowCount?: number;
};

export const LatestAnnouncements = ({rowCount = 3}: LatestAnnouncementsProps) => {
  const {t} = useTranslation('announcements');
  const navigation = useAppNavigation();
  const source = useLatestAnnouncements();
  const unreadIds = useUnreadIds(source.data);
  const announcements = source.data?.slice(0, rowCount) ?? [];

  return (
    <CaptionedGroup caption={t('title')}>
      <LoadStatus source={source} />
      {source.data?.length === 0 && <NoAnnouncements />}
      {announcements.length > 0 && (
        <RowsCard>
          {announcements.map(announcement => (
            <AnnouncementRow
              key={announcement.id}
              announcement={announcement}
              isUnread={unreadIds.includes(announcement.id)}
            />
          ))}
          <Button
            label={t('seeAll')}
            variant="link"
            onPress={() => navigation.navigate('Announcements')}
          />
        </RowsCard>
      )}
    </CaptionedGroup>
  );
};
