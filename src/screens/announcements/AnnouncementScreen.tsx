import {useTranslation} from 'react-i18next';

import {removeAnnouncementCall} from '../../../domain/announcements/calls';
import {useAnnouncementsById} from '../../features/api/announcementsApi';
import {useCall} from '../../features/api/useCall';
import type {AppScreenProps} from '../../features/navigation/routes';
import {useHasRight} from '../../features/session/useSession';
import {useCloseScreen} from '../../shared/hooks/useCloseScreen';
import {ActionButton} from '../../shared/ui/ActionButton';
import {LoadStatus} from '../../shared/ui/DataView';
import {ScrollScreen} from '../../shared/ui/screen/Screen';
import {AnnouncementCard} from '../../widgets/announcements/AnnouncementCard';
import {AnnouncementRemoved} from '../../widgets/announcements/AnnouncementRemoved';
import {ReadershipCard} from '../../widgets/announcements/ReadershipCard';

export const AnnouncementScreen = ({route}: AppScreenProps<'Announcement'>) => {
  const {t} = useTranslation('announcements');
  const closeScreen = useCloseScreen();
  const {announcementId} = route.params;
  const canPost = useHasRight('postAnnouncements');
  const removeAnnouncement = useCall(removeAnnouncementCall);
  const source = useAnnouncementsById([announcementId]);
  const announcement = source.data?.[0];

  return (
    <ScrollScreen title={t('detailTitle')} width="form">
      <LoadStatus source={source} />
      {source.data?.length === 0 && <AnnouncementRemoved />}
      {announcement && <AnnouncementCard announcement={announcement} />}
      {announcement && canPost && (
        <>
          <ReadershipCard announcementId={announcementId} />
          <ActionButton
            label={t('remove.label')}
            variant="danger"
            confirmation={{title: announcement.title, message: t('remove.message')}}
            successMessage={t('remove.done')}
            action={() => removeAnnouncement.mutateAsync({announcementId}).then(closeScreen)}
          />
        </>
      )}
    </ScrollScreen>
  );
};
