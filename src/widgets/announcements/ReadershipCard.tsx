import {useTranslation} from 'react-i18next';

import {countReaders} from '../../../domain/announcements/readership';
import {useReadership} from '../../features/api/announcementsApi';
import {useAppNavigation} from '../../features/navigation/routes';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {LoadStatus} from '../../shared/ui/DataView';
import {ProgressBar} from '../../shared/ui/ProgressBar';

type ReadershipCardProps = {announcementId: string};

export const ReadershipCard = ({announcementId}: ReadershipCardProps) => {
  const {t} = useTranslation('announcements');
  const navigation = useAppNavigation();
  const readership = useReadership(announcementId);
  const counts = readership.data && countReaders(readership.data);

  return (
    <>
      <LoadStatus source={readership} />
      {counts && (
        <Card>
          <AppText variant="name">{t('readBy', counts)}</AppText>
          <ProgressBar
            label={t('readers.title')}
            value={counts.readCount}
            total={counts.recipientCount}
          />
          <Button
            label={t('readers.open')}
            variant="secondary"
            onPress={() => navigation.navigate('AnnouncementReaders', {announcementId})}
          />
        </Card>
      )}
    </>
  );
};
