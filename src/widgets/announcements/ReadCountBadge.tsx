import CheckCheck from 'lucide-react-native/icons/check-check';
import Eye from 'lucide-react-native/icons/eye';
import {useTranslation} from 'react-i18next';

import {countReaders} from '../../../domain/announcements/readership';
import {useReadership} from '../../features/api/announcementsApi';
import {Badge} from '../../shared/ui/Badge';

type ReadCountBadgeProps = {announcementId: string};

export const ReadCountBadge = ({announcementId}: ReadCountBadgeProps) => {
  const {t} = useTranslation('announcements');
  const readership = useReadership(announcementId).data;
  if (!readership) {
    return null;
  }
  return (
    <Badge
      label={t('readBy', countReaders(readership))}
      tone={readership.isReadByAll ? 'green' : 'violet'}
      icon={readership.isReadByAll ? CheckCheck : Eye}
    />
  );
};
