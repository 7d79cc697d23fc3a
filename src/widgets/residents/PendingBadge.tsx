import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../shared/ui/Badge';

/** Marks an entry of the record that the server has not confirmed yet. */
export const PendingBadge = () => {
  const {t} = useTranslation('doses');
  return <Badge label={t('marks.pending')} tone="amber" icon={CloudUpload} />;
};
