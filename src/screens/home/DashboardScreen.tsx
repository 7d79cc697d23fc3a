import {useDoseSummaries} from '../../features/api/dosesApi';
import {LoadStatus} from '../../shared/ui/DataView';
import {DosesTodayPanel} from '../../widgets/home/DosesTodayPanel';
import {HomeLayout} from '../../widgets/home/HomeLayout';
import {ResidentsTile} from '../../widgets/home/ResidentsTile';
import {TileGrid} from '../../widgets/home/Tile';
import {NoResidents} from '../../widgets/residents/NoResidents';

export const DashboardScreen = () => {
  const summaries = useDoseSummaries();
  const residentCount = summaries.data?.length;

  return (
    <HomeLayout panel={<DosesTodayPanel />}>
      {residentCount === 0 && <NoResidents />}
      <TileGrid>
        <ResidentsTile count={residentCount} />
      </TileGrid>
      <LoadStatus source={summaries} />
    </HomeLayout>
  );
};
