import {useTranslation} from 'react-i18next';

import type {Photo} from '../../../domain/photos/photo';
import {useFormat} from '../../features/localisation/useFormat';

/** Returns a function that describes a photo to screen readers. */
export const usePhotoLabel = (): ((photo: Photo) => string) => {
  const {t} = useTranslation('photos');
  const {formatDayTime, joinParts} = useFormat();
  return photo => joinParts(photo.caption, t('label', {time: formatDayTime(photo.createdAt)}));
};
