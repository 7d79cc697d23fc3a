import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../features/navigation/routes';
import {useHasRight} from '../../features/session/useSession';
import {Button} from '../../shared/ui/Button';
import {EmptyState} from '../../shared/ui/EmptyState';
import {ImportButton} from '../import/ImportButton';

export const NoResidents = () => {
  const {t} = useTranslation('residents');
  const navigation = useAppNavigation();
  const canAdmit = useHasRight('admitResidents');

  return (
    <EmptyState
      icon={Users}
      title={t('empty.title')}
      message={t(canAdmit ? 'empty.adminMessage' : 'empty.staffMessage')}
    >
      {canAdmit && (
        <Button
          label={t('empty.addFirst')}
          icon={Plus}
          onPress={() => navigation.navigate('AddResident')}
        />
      )}
      {canAdmit && <ImportButton />}
    </EmptyState>
  );
};
