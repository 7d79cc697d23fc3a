import Stethoscope from 'lucide-react-native/icons/stethoscope';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../shared/ui/EmptyState';

export const NoReviews = () => {
  const {t} = useTranslation('review');
  return <EmptyState icon={Stethoscope} title={t('empty.title')} message={t('empty.message')} />;
};
