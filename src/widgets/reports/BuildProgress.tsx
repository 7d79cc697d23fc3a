import FileText from 'lucide-react-native/icons/file-text';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {colors} from '../../shared/theme/colors';
import {EmptyState} from '../../shared/ui/EmptyState';

export const BuildProgress = () => {
  const {t} = useTranslation('reports');
  return (
    <EmptyState icon={FileText} title={t('building.title')} message={t('building.message')}>
      <ActivityIndicator
        aria-busy
        aria-label={t('building.title')}
        size="large"
        color={colors.violet}
      />
    </EmptyState>
  );
};
