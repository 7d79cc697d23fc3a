import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../features/navigation/routes';
import {Button} from '../../shared/ui/Button';

export const ImportButton = () => {
  const {t} = useTranslation('residentImport');
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('open')}
      variant="secondary"
      icon={FileSpreadsheet}
      onPress={() => navigation.navigate('ImportResidents')}
    />
  );
};
