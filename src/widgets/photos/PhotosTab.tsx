import Images from 'lucide-react-native/icons/images';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Photo} from '../../../domain/photos/photo';
import type {Resident} from '../../../domain/residents/resident';
import {usePhotos} from '../../features/api/photosApi';
import {useHasMediaStore} from '../../features/media/useMediaUrl';
import {useHasRight, useMember} from '../../features/session/useSession';
import {LoadStatus} from '../../shared/ui/DataView';
import {EmptyState} from '../../shared/ui/EmptyState';
import {Column} from '../../shared/ui/Layout';
import {ShowMoreButton} from '../../shared/ui/ShowMoreButton';
import {MediaStoreNotice} from '../media/MediaStoreNotice';
import {PhotoRow, splitIntoRows, useColumnCount} from './PhotoRow';
import {PhotoViewer} from './PhotoViewer';

type PhotosTabProps = {resident: Resident};

export const PhotosTab = ({resident}: PhotosTabProps) => {
  const {t} = useTranslation('photos');
  const member = useMember();
  const canWithdraw = useHasRight('withdrawPhotos');
  const columnCount = useColumnCount();
  const source = usePhotos(resident.id);
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const isActive = resident.status === 'active';

  if (!useHasMediaStore()) {
    return <MediaStoreNotice />;
  }

  const canRemove = (photo: Photo) => canWithdraw || (isActive && photo.uploadedBy === member.id);

  return (
    <>
      <LoadStatus source={source} />
      {source.data?.length === 0 && (
        <EmptyState
          icon={Images}
          title={t('empty.title')}
          message={isActive ? t('empty.staff') : t('empty.former')}
        />
      )}
      <Column gap="small">
        {splitIntoRows(source.data ?? [], columnCount).map(({id, photos}) => (
          <PhotoRow key={id} photos={photos} columnCount={columnCount} onOpen={setOpenPhotoId} />
        ))}
      </Column>
      <ShowMoreButton pages={source} />
      <PhotoViewer
        photos={source.data}
        photoId={openPhotoId}
        onSelect={setOpenPhotoId}
        onEndReached={source.loadMore}
        canRemove={canRemove}
      />
    </>
  );
};
