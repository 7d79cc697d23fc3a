import {StyleSheet} from 'react-native';

import {useSelectedRelative} from '../../features/family/useSelectedRelative';
import {useHasMediaStore} from '../../features/media/useMediaUrl';
import {useIsTablet} from '../../shared/hooks/useIsTablet';
import {Column} from '../../shared/ui/Layout';
import {BrandScreen} from '../../shared/ui/screen/BrandScreen';
import {AnnouncementsButton} from '../../widgets/announcements/AnnouncementsButton';
import {LatestAnnouncements} from '../../widgets/announcements/LatestAnnouncements';
import {FamilyVitals} from '../../widgets/family/FamilyVitals';
import {NewPhotos} from '../../widgets/family/NewPhotos';
import {RelativeHeader} from '../../widgets/family/RelativeHeader';
import {RelativeSummary} from '../../widgets/family/RelativeSummary';
import {RelativeSwitch} from '../../widgets/family/RelativeSwitch';
import {SharedResults} from '../../widgets/family/SharedResults';
import {HomeLayout} from '../../widgets/home/HomeLayout';

export const FamilyHomeScreen = () => {
  const {relative} = useSelectedRelative();
  const hasMediaStore = useHasMediaStore();
  const isTablet = useIsTablet();

  if (!relative) {
    return (
      <HomeLayout>
        <RelativeSwitch />
        <LatestAnnouncements />
      </HomeLayout>
    );
  }
  return (
    <BrandScreen action={<AnnouncementsButton />} header={<RelativeHeader relative={relative} />}>
      <RelativeSwitch />
      {hasMediaStore && <NewPhotos residentId={relative.id} />}
      <Column style={isTablet && styles.sideBySide}>
        <Column isFilling={isTablet}>
          <FamilyVitals latestVitals={relative.latestVitals} />
          {hasMediaStore && <SharedResults residentId={relative.id} />}
        </Column>
        <Column isFilling={isTablet}>
          <LatestAnnouncements />
          <RelativeSummary relative={relative} />
        </Column>
      </Column>
    </BrandScreen>
  );
};

const styles = StyleSheet.create({sideBySide: {flexDirection: 'row'}});
