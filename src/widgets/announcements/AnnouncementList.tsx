import type {ReactElement} from 'react';

import type {Announcement} from '../../../domain/announcements/announcement';
import {useUnreadIds} from '../../features/api/announcementsApi';
import {RowsCard} from '../../shared/ui/Card';
import type {Loadable} from '../../shared/ui/DataView';
import {DataList} from '../../shared/ui/screen/DataList';
import {AnnouncementRow} from './AnnouncementRow';

type AnnouncementListProps = {
  source: Loadable<Announcement[]> & {loadMore?: () => void};
  empty: ReactElement;
};

export const AnnouncementList = ({source, empty}: AnnouncementListProps) => {
  const unreadIds = useUnreadIds(source.data);
  return (
    <DataList
      source={source}
      extraData={unreadIds.join()}
      renderItem={announcement => (
        <RowsCard>
          <AnnouncementRow
            announcement={announcement}
            isUnread={unreadIds.includes(announcement.id)}
          />
        </RowsCard>
      )}
      empty={empty}
    />
  );
};
