import Trash from 'lucide-react-native/icons/trash';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import type {Photo} from '../../../domain/photos/photo';
import {isolateText} from '../../../domain/text/isolate';
import {useRemovePhoto} from '../../features/api/photosApi';
import {useHasRight} from '../../features/session/useSession';
import {ActionButton} from '../../shared/ui/ActionButton';
import {AppText} from '../../shared/ui/AppText';
import {Column} from '../../shared/ui/Layout';
import {useToast} from '../../shared/ui/overlay/Toast';
import {ImageViewer} from '../media/ImageViewer';
import {SavePhotoButton} from '../media/SavePhotoButton';
import {useUploadText} from '../media/useUploadText';
import {usePhotoLabel} from './usePhotoLabel';

type PhotoCaptionProps = {photo: Photo};

const PhotoCaption = ({photo}: PhotoCaptionProps) => (
  <Column gap="tiny">
    {photo.caption ? (
      <AppText variant="name" color="onBrand">
        {isolateText(photo.caption)}
      </AppText>
    ) : null}
    <AppText color="onBrand">{useUploadText(photo)}</AppText>
  </Column>
);

type PhotoViewerProps = {
  photos: Photo[] | undefined;
  /** The viewer is closed while this names none of `photos`, as after a removal. */
  photoId: string | null;
  onSelect: (photoId: string | null) => void;
  onEndReached?: () => void;
  canRemove?: (photo: Photo) => boolean;
};

export const PhotoViewer = ({
  photos = [],
  photoId,
  onSelect,
  onEndReached,
  canRemove,
}: PhotoViewerProps) => {
  const {t} = useTranslation('photos');
  const {showSuccess} = useToast();
  const getPhotoLabel = usePhotoLabel();
  const removePhoto = useRemovePhoto();
  const canSave = useHasRight('savePhotos');

  const index = photos.findIndex(({id}) => id === photoId);
  const [previous, photo, next] = [photos[index - 1], photos[index], photos[index + 1]];
  const isAtEnd = photo !== undefined && next === undefined;

  useEffect(() => {
    if (isAtEnd) {
      onEndReached?.();
    }
  }, [isAtEnd, onEndReached]);

  if (!photo) {
    return null;
  }

  const handleRemove = async () => {
    await removePhoto(photo);
    showSuccess(t('remove.done'));
  };

  return (
    <ImageViewer
      fileKey={photo.fileKey}
      label={getPhotoLabel(photo)}
      onClose={() => onSelect(null)}
      onPrevious={previous && (() => onSelect(previous.id))}
      onNext={next && (() => onSelect(next.id))}
    >
      <Column key={photo.id}>
        <PhotoCaption photo={photo} />
        {canSave && <SavePhotoButton fileKey={photo.fileKey} />}
        {canRemove?.(photo) && (
          <ActionButton
            label={t('remove.action')}
            icon={Trash}
            variant="danger"
            confirmation={{title: t('remove.title'), message: t('remove.message')}}
            action={handleRemove}
          />
        )}
      </Column>
    </ImageViewer>
  );
};
