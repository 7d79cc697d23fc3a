import type {ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {hasRight, type Right} from '../../../domain/access/rights';
import type {Resident} from '../../../domain/residents/resident';
import {useResident} from '../../features/api/residentsApi';
import type {ResidentTab} from '../../features/navigation/residentRoutes';
import {useMember} from '../../features/session/useSession';
import {useIsTablet} from '../../shared/hooks/useIsTablet';
import {DataView} from '../../shared/ui/DataView';
import {Row} from '../../shared/ui/Layout';
import {buildOptions} from '../../shared/ui/option';
import {ScrollScreen} from '../../shared/ui/screen/Screen';
import {SegmentedControl} from '../../shared/ui/SegmentedControl';
import {MedicationsTab} from '../medication/MedicationsTab';
import {NotesTab} from '../notes/NotesTab';
import {PhotosTab} from '../photos/PhotosTab';
import {ResidentDocumentButtons} from '../reports/ResidentDocumentButtons';
import {ResultsTab} from '../results/ResultsTab';
import {VitalsTab} from '../vitals/VitalsTab';
import {ProfileTab} from './ProfileTab';
import {ResidentIdentity} from './ResidentIdentity';
import {ResidentNotice} from './ResidentNotice';
import {ResidentTabAction} from './ResidentTabAction';

type TabProps = {resident: Resident; vitalType?: string};

const TABS: Record<ResidentTab, {component: ComponentType<TabProps>; right: Right}> = {
  profile: {component: ProfileTab, right: 'readClinicalRecord'},
  vitals: {component: VitalsTab, right: 'readClinicalRecord'},
  medications: {component: MedicationsTab, right: 'readClinicalRecord'},
  notes: {component: NotesTab, right: 'readClinicalRecord'},
  results: {component: ResultsTab, right: 'readResults'},
  photos: {component: PhotosTab, right: 'readPhotos'},
};

type ResidentDetailProps = {
  residentId: string;
  tab: ResidentTab | undefined;
  vitalType?: string;
  /** In the split view, the document buttons join the name instead of taking a row of their own. */
  isBesideList?: boolean;
  onTabChange: (tab: ResidentTab) => void;
};

export const ResidentDetail = ({
  residentId,
  tab,
  vitalType,
  isBesideList,
  onTabChange,
}: ResidentDetailProps) => {
  const {t} = useTranslation('residents');
  const {role} = useMember();
  const isTablet = useIsTablet();
  const source = useResident(residentId);
  const allowedTabs = (Object.keys(TABS) as ResidentTab[]).filter(name =>
    hasRight(role, TABS[name].right),
  );
  const selectedTab = allowedTabs.find(name => name === tab) ?? 'profile';
  const TabContent = TABS[selectedTab].component;
  const action = source.data && <ResidentTabAction resident={source.data} tab={selectedTab} />;
  const documentButtons = source.data && hasRight(role, 'buildReports') && (
    <ResidentDocumentButtons resident={source.data} />
  );

  const identityActions = isTablet && (
    <Row gap="small" isWrapping style={styles.actions}>
      {isBesideList && documentButtons}
      {action}
    </Row>
  );
  const headerProps = isBesideList
    ? {}
    : {action: documentButtons, scrolledTitle: source.data?.fullName};

  return (
    <ScrollScreen {...headerProps}>
      <DataView source={source}>
        {resident => (
          <>
            <ResidentIdentity resident={resident} isTitle trailing={identityActions} />
            <ResidentNotice resident={resident} />
            <SegmentedControl
              label={t('record')}
              options={buildOptions(allowedTabs, name => t(`tabs.${name}`))}
              value={selectedTab}
              onChange={onTabChange}
            />
            {!isTablet && action}
            <TabContent key={resident.id} resident={resident} vitalType={vitalType} />
          </>
        )}
      </DataView>
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({actions: {maxWidth: '100%'}});
