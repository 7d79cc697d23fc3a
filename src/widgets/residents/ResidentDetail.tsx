import type {ComponentType} from 'react';
import {useTranslation} from 'react-i18next';

import {hasRight, type Right} from '../../../domain/access/rights';
import type {Resident} from '../../../domain/residents/resident';
import {useResident} from '../../features/api/residentsApi';
import type {ResidentTab} from '../../features/navigation/residentRoutes';
import {useMember} from '../../features/session/useSession';
import {DataView} from '../../shared/ui/DataView';
import {buildOptions} from '../../shared/ui/option';
import {ScrollScreen} from '../../shared/ui/screen/Screen';
import {SegmentedControl} from '../../shared/ui/SegmentedControl';
import {MedicationsTab} from '../medication/MedicationsTab';
import {PhotosTab} from '../photos/PhotosTab';
import {ResultsTab} from '../results/ResultsTab';
import {ProfileTab} from './ProfileTab';
import {ResidentIdentity} from './ResidentIdentity';

const TABS: Record<ResidentTab, {component: ComponentType<{resident: Resident}>; right: Right}> = {
  profile: {component: ProfileTab, right: 'readClinicalRecord'},
  medications: {component: MedicationsTab, right: 'readClinicalRecord'},
  results: {component: ResultsTab, right: 'readResults'},
  photos: {component: PhotosTab, right: 'readPhotos'},
};

type ResidentDetailProps = {
  residentId: string;
  tab: ResidentTab | undefined;
  onTabChange: (tab: ResidentTab) => void;
};

export const ResidentDetail = ({residentId, tab, onTabChange}: ResidentDetailProps) => {
  const {t} = useTranslation('residents');
  const {role} = useMember();
  const source = useResident(residentId);
  const allowedTabs = (Object.keys(TABS) as ResidentTab[]).filter(name =>
    hasRight(role, TABS[name].right),
  );
  const selectedTab = allowedTabs.find(name => name === tab) ?? 'profile';
  const TabContent = TABS[selectedTab].component;

  return (
    <ScrollScreen>
      <DataView source={source}>
        {resident => (
          <>
            <ResidentIdentity resident={resident} isTitle />
            <SegmentedControl
              label={t('record')}
              options={buildOptions(allowedTabs, name => t(`tabs.${name}`))}
              value={selectedTab}
              onChange={onTabChange}
            />
            <TabContent key={resident.id} resident={resident} />
          </>
        )}
      </DataView>
    </ScrollScreen>
  );
};
