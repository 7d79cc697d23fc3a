import {useActiveResidentCards} from '../../features/api/residentsApi';
import {TwoColumns} from '../../shared/ui/Layout';
import {LatestAnnouncements} from '../../widgets/announcements/LatestAnnouncements';
import {HomeLayout} from '../../widgets/home/HomeLayout';
import {ResidentsTile} from '../../widgets/home/ResidentsTile';
import {TileGrid} from '../../widgets/home/Tile';
import {UnreadMessagesTile} from '../../widgets/messages/UnreadMessagesTile';

export const GeneralHomeScreen = () => {
  const residentCards = useActiveResidentCards();
  return (
    <HomeLayout>
      <TwoColumns
        first={<LatestAnnouncements rowCount={5} />}
        second={
          <TileGrid>
            <ResidentsTile count={residentCards.data?.length} />
            <UnreadMessagesTile />
          </TileGrid>
        }
      />
    </HomeLayout>
  );
};
