import Images from 'lucide-react-native/icons/images';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../shared/ui/EmptyState';

export const NoPhotos = () => {
  const {t} = useTranslation('photos');
  return <EmptyState icon={Images} title={t('empty.title')} message={t('empty.family')} />;
};
