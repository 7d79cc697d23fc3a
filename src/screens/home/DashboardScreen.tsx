import {useDoseSummaries} from '../../features/api/dosesApi';
import {LoadStatus} from '../../shared/ui/DataView';
import {TwoColumns} from '../../shared/ui/Layout';
import {UnreadAnnouncementsTile} from '../../widgets/announcements/UnreadAnnouncementsTile';
import {UnpaidInvoicesTile} from '../../widgets/billing/UnpaidInvoicesTile';
import {AbnormalVitalsTile} from '../../widgets/home/AbnormalVitalsTile';
import {AttentionGroup} from '../../widgets/home/AttentionGroup';
import {DosesTodayPanel} from '../../widgets/home/DosesTodayPanel';
import {HomeLayout} from '../../widgets/home/HomeLayout';
import {OnTimeGroup} from '../../widgets/home/OnTimeGroup';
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
        <AbnormalVitalsTile />
        <UnreadAnnouncementsTile />
        <UnpaidInvoicesTile />
      </TileGrid>
      {!summaries.data && <LoadStatus source={summaries} />}
      {summaries.data && summaries.data.length > 0 && (
        <TwoColumns
          first={<AttentionGroup />}
          second={<OnTimeGroup summaries={summaries.data} />}
        />
      )}
    </HomeLayout>
  );
};
