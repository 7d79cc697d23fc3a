import {useActiveResidentCards} from '../../features/api/residentsApi';
import {LatestAnnouncements} from '../../widgets/announcements/LatestAnnouncements';
import {HomeLayout} from '../../widgets/home/HomeLayout';
import {ResidentsTile} from '../../widgets/home/ResidentsTile';
import {TileGrid} from '../../widgets/home/Tile';

export const GeneralHomeScreen = () => {
  const residentCards = useActiveResidentCards();
  return (
    <HomeLayout>
      <LatestAnnouncements rowCount={5} />
      <TileGrid>
        <ResidentsTile count={residentCards.data?.length} />
      </TileGrid>
    </HomeLayout>
  );
};
