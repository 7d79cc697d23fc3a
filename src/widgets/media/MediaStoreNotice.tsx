import {useTranslation} from 'react-i18next';

import {useHasMediaStore} from '../../features/media/useMediaUrl';
import {useHasRight} from '../../features/session/useSession';
import {Notice} from '../../shared/ui/Notice';

/** Explains the missing attachment controls of a release without a media store. */
export const MediaStoreNotice = () => {
  const {t} = useTranslation('media');
  const isAdmin = useHasRight('manageFacility');
  if (useHasMediaStore()) {
    return null;
  }
  return <Notice message={isAdmin ? t('storeMissing') : t('errors.mediaStoreMissing')} />;
};
