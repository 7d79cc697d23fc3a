import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {ResidentTab} from '../../features/navigation/residentRoutes';
import {useAppNavigation} from '../../features/navigation/routes';
import {useHasRight} from '../../features/session/useSession';
import {useIsTablet} from '../../shared/hooks/useIsTablet';
import {EmptyState} from '../../shared/ui/EmptyState';
import {SplitView} from '../../shared/ui/SplitView';
import {ResidentDetail} from '../../widgets/residents/ResidentDetail';
import {ResidentDirectory} from '../../widgets/residents/ResidentDirectory';
import {ResidentList} from '../../widgets/residents/ResidentList';

export const ResidentsScreen = () => {
  const {t} = useTranslation('residents');
  const navigation = useAppNavigation();
  const canReadRecords = useHasRight('readClinicalRecord');
  const isTablet = useIsTablet();
  const [selectedId, setSelectedId] = useState<string>();
  const [tab, setTab] = useState<ResidentTab>();

  if (!canReadRecords) {
    return <ResidentDirectory />;
  }
  if (!isTablet) {
    return <ResidentList onSelect={residentId => navigation.navigate('Resident', {residentId})} />;
  }
  return (
    <SplitView
      list={<ResidentList selectedId={selectedId} onSelect={setSelectedId} />}
      detail={
        selectedId ? (
          <ResidentDetail residentId={selectedId} tab={tab} isBesideList onTabChange={setTab} />
        ) : (
          <EmptyState
            icon={Users}
            title={t('select.title')}
            message={t('select.message')}
            isFilling
          />
        )
      }
    />
  );
};
