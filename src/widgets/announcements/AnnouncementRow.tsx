import {upperFirst} from 'es-toolkit';
import Megaphone from 'lucide-react-native/icons/megaphone';
import {useTranslation} from 'react-i18next';

import type {Announcement} from '../../../domain/announcements/announcement';
import {useFormat} from '../../features/localisation/useFormat';
import {useAppNavigation} from '../../features/navigation/routes';
import {useHasRight, useMember} from '../../features/session/useSession';
import {Badge} from '../../shared/ui/Badge';
import {IconDisc} from '../../shared/ui/Icon';
import {ListRow} from '../../shared/ui/ListRow';
import {ReadCountBadge} from './ReadCountBadge';

type AnnouncementRowProps = {announcement: Announcement; isUnread: boolean};

export const AnnouncementRow = ({announcement, isUnread}: AnnouncementRowProps) => {
  const {t} = useTranslation('announcements');
  const {formatDayTime, joinParts} = useFormat();
  const navigation = useAppNavigation();
  const canPost = useHasRight('postAnnouncements');
  const isFamily = useMember().role === 'family';

  return (
    <ListRow
      title={joinParts(announcement.title)}
      titleVariant={isFamily ? 'name' : 'strong'}
      subtitle={joinParts(
        upperFirst(formatDayTime(announcement.createdAt)),
        canPost && t(`audiences.${announcement.audience}`),
      )}
      leading={<IconDisc icon={Megaphone} tone={isUnread ? 'blue' : 'muted'} />}
      trailing={
        isUnread || canPost ? (
          <>
            {isUnread && <Badge label={t('new')} tone="blue" />}
            {canPost && <ReadCountBadge announcementId={announcement.id} />}
          </>
        ) : undefined
      }
      onPress={() => navigation.navigate('Announcement', {announcementId: announcement.id})}
    />
  );
};
