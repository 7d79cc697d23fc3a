import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';

import {useSession} from '../../features/session/useSession';
import {EmptyState} from '../../shared/ui/EmptyState';
import {BrandScreen} from '../../shared/ui/screen/BrandScreen';
import {Skeleton} from '../../shared/ui/Skeleton';
import {SignOutButton} from '../../widgets/settings/SignOutButton';

export const LoadingScreen = () => {
  const {t} = useTranslation();
  const isUnreachable = useSession().status === 'unreachable';
  return (
    <BrandScreen header={null}>
      {isUnreachable ? (
        <EmptyState icon={CloudOff} title={t('notLoaded.title')} message={t('notLoaded.message')}>
          <SignOutButton />
        </EmptyState>
      ) : (
        <Skeleton />
      )}
    </BrandScreen>
  );
};
