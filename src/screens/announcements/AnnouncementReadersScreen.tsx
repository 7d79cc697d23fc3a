import {sortBy} from 'es-toolkit';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {countReaders, type Readership} from '../../../domain/announcements/readership';
import type {Member} from '../../../domain/members/member';
import {foldText} from '../../../domain/text/search';
import {useReadership} from '../../features/api/announcementsApi';
import {useMembers} from '../../features/api/membersApi';
import type {AppScreenProps} from '../../features/navigation/routes';
import {combineSources} from '../../shared/ui/DataView';
import {EmptyState} from '../../shared/ui/EmptyState';
import {buildOptions} from '../../shared/ui/option';
import {DataList} from '../../shared/ui/screen/DataList';
import {Screen} from '../../shared/ui/screen/Screen';
import {SegmentedControl} from '../../shared/ui/SegmentedControl';
import {AnnouncementRemoved} from '../../widgets/announcements/AnnouncementRemoved';
import {type Recipient, RecipientRow} from '../../widgets/announcements/RecipientRow';

const READ_STATUSES = ['read', 'unread'] as const;

type ReadStatus = (typeof READ_STATUSES)[number];

const listRecipients = (
  {readAtByMemberId}: Readership,
  members: Member[],
  status: ReadStatus,
): Recipient[] => {
  const recipients = members
    .filter(member => member.id in readAtByMemberId)
    .map(member => ({...member, readAt: readAtByMemberId[member.id] ?? null}))
    .filter(recipient => (recipient.readAt ? 'read' : 'unread') === status);
  return sortBy(recipients, [recipient => foldText(recipient.displayName)]);
};

export const AnnouncementReadersScreen = ({route}: AppScreenProps<'AnnouncementReaders'>) => {
  const {t} = useTranslation('announcements');
  const [status, setStatus] = useState<ReadStatus>('read');
  const readership = useReadership(route.params.announcementId);
  const members = useMembers();

  if (readership.data === null) {
    return (
      <Screen title={t('detailTitle')} width="form">
        <AnnouncementRemoved />
      </Screen>
    );
  }

  const recipients =
    readership.data && members.data && listRecipients(readership.data, members.data, status);
  return (
    <Screen
      title={readership.data ? t('readBy', countReaders(readership.data)) : t('readers.title')}
      width="form"
    >
      <DataList
        source={combineSources(recipients, [readership, members])}
        header={
          <SegmentedControl
            label={t('readers.title')}
            options={buildOptions(READ_STATUSES, value => t(`readers.${value}.label`))}
            value={status}
            onChange={setStatus}
          />
        }
        renderItem={recipient => <RecipientRow recipient={recipient} />}
        empty={
          <EmptyState
            icon={Users}
            title={t(`readers.${status}.emptyTitle`)}
            message={t(`readers.${status}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
};
