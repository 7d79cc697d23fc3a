import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';

import {useAnnouncementPages} from '../../features/api/announcementsApi';
import type {AppScreenProps} from '../../features/navigation/routes';
import {useHasRight} from '../../features/session/useSession';
import {Button} from '../../shared/ui/Button';
import {Screen} from '../../shared/ui/screen/Screen';
import {AnnouncementList} from '../../widgets/announcements/AnnouncementList';
import {NoAnnouncements} from '../../widgets/announcements/NoAnnouncements';

export const AnnouncementsScreen = ({navigation}: AppScreenProps<'Announcements'>) => {
  const {t} = useTranslation('announcements');
  const canPost = useHasRight('postAnnouncements');
  const announcements = useAnnouncementPages();

  return (
    <Screen
      title={t('title')}
      action={
        canPost && (
          <Button
            label={t('post.open')}
            icon={Plus}
            onPress={() => navigation.navigate('PostAnnouncement')}
          />
        )
      }
    >
      <AnnouncementList source={announcements} empty={<NoAnnouncements />} />
    </Screen>
  );
};
