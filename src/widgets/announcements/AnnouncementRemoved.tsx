import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../shared/ui/EmptyState';

export const AnnouncementRemoved = () => {
  const {t} = useTranslation('announcements');
  return (
    <EmptyState icon={MegaphoneOff} title={t('remove.done')} message={t('remove.explanation')} />
  );
};
