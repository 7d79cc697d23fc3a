import Printer from 'lucide-react-native/icons/printer';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../features/navigation/routes';
import {IconDisc} from '../../shared/ui/Icon';
import {ListRow} from '../../shared/ui/ListRow';

export const ReportsRow = () => {
  const {t} = useTranslation('reports');
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={t('title')}
      leading={<IconDisc icon={Printer} tone="magenta" />}
      onPress={() => navigation.navigate('Reports')}
    />
  );
};
