import CheckCheck from 'lucide-react-native/icons/check-check';
import Eye from 'lucide-react-native/icons/eye';
import {useTranslation} from 'react-i18next';

import {StyleSheet} from 'react-native';
import {countReaders} from '../../../domain/announcements/readership';
import {useReadership} from '../../features/api/announcementsApi';
import {useIsTablet} from '../../shared/hooks/useIsTablet';
import {Badge} from '../../shared/ui/Badge';
import {Row} from '../../shared/ui/Layout';

type ReadCountBadgeProps = {announcementId: string};

export const ReadCountBadge = ({announcementId}: ReadCountBadgeProps) => {
  const {t} = useTranslation('announcements');
  const isTablet = useIsTablet();
  const readership = useReadership(announcementId).data;
  if (!readership) {
    return null;
  }
  return (
    <Row style={!isTablet && styles.fullWidth}>
      <Badge
        label={t('readBy', countReaders(readership))}
        tone={readership.isReadByAll ? 'green' : 'violet'}
        icon={readership.isReadByAll ? CheckCheck : Eye}
      />
    </Row>
  );
};

// On a phone the badge wraps below the row's title, which it would otherwise squeeze.
const styles = StyleSheet.create({fullWidth: {width: '100%'}});
