import Megaphone from 'lucide-react-native/icons/megaphone';
import {useTranslation} from 'react-i18next';

import {useIncompleteReaderships} from '../../features/api/announcementsApi';
import {useAppNavigation} from '../../features/navigation/routes';
import {Tile} from '../home/Tile';

export const UnreadAnnouncementsTile = () => {
  const {t} = useTranslation('announcements');
  const navigation = useAppNavigation();
  const readerships = useIncompleteReaderships();
  return (
    <Tile
      label={t('unread.title')}
      count={readerships.data?.length}
      icon={Megaphone}
      tone="blue"
      onPress={() => navigation.navigate('UnreadAnnouncements')}
    />
  );
};
