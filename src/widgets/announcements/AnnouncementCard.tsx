import {useTranslation} from 'react-i18next';

import type {Announcement} from '../../../domain/announcements/announcement';
import {useReadReceipt} from '../../features/announcements/useReadReceipt';
import {useFormat} from '../../features/localisation/useFormat';
import {Avatar} from '../../shared/ui/Avatar';
import {Badge} from '../../shared/ui/Badge';
import {Card} from '../../shared/ui/Card';
import {Divider} from '../../shared/ui/Layout';
import {ListRow} from '../../shared/ui/ListRow';
import {UserText} from '../../shared/ui/UserText';

type AnnouncementCardProps = {announcement: Announcement};

/** The full text of an announcement. Showing it records the reader's receipt. */
export const AnnouncementCard = ({announcement}: AnnouncementCardProps) => {
  const {t} = useTranslation('announcements');
  const {formatDayTime, addHomeTimeLabel} = useFormat();
  useReadReceipt(announcement);

  return (
    <Card>
      <UserText role="heading" aria-level={2} variant="title">
        {announcement.title}
      </UserText>
      <UserText variant="large">{announcement.body}</UserText>
      <Divider />
      <ListRow
        title={announcement.authorName}
        subtitle={addHomeTimeLabel(formatDayTime(announcement.createdAt))}
        leading={<Avatar name={announcement.authorName} size={40} />}
        trailing={<Badge label={t(`addressedTo.${announcement.audience}`)} tone="teal" />}
      />
    </Card>
  );
};
