import {useSelectedRelative} from '../../features/family/useSelectedRelative';
import {useHasMediaStore} from '../../features/media/useMediaUrl';
import {TwoColumns} from '../../shared/ui/Layout';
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
      <TwoColumns
        first={
          <>
            <FamilyVitals latestVitals={relative.latestVitals} />
            {hasMediaStore && <SharedResults residentId={relative.id} />}
          </>
        }
        second={
          <>
            <LatestAnnouncements />
            <RelativeSummary relative={relative} />
          </>
        }
      />
    </BrandScreen>
  );
};
