import Megaphone from 'lucide-react-native/icons/megaphone';
import {useTranslation} from 'react-i18next';

import {useHasRight} from '../../features/session/useSession';
import {EmptyState} from '../../shared/ui/EmptyState';

export const NoAnnouncements = () => {
  const {t} = useTranslation('announcements');
  const canPost = useHasRight('postAnnouncements');
  return (
    <EmptyState
      icon={Megaphone}
      title={t('empty.title')}
      message={t(canPost ? 'empty.authorMessage' : 'empty.readerMessage')}
    />
  );
};
