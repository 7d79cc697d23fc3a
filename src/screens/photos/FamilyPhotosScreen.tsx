import {type RouteProp, useRoute} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useSelectedRelative} from '../../features/family/useSelectedRelative';
import {useHasMediaStore} from '../../features/media/useMediaUrl';
import type {TabRoutes} from '../../features/navigation/routes';
import {Screen, ScrollScreen} from '../../shared/ui/screen/Screen';
import {FamilyAlbum} from '../../widgets/family/FamilyAlbum';
import {RelativeSwitch} from '../../widgets/family/RelativeSwitch';
import {MediaStoreNotice} from '../../widgets/media/MediaStoreNotice';

export const FamilyPhotosScreen = () => {
  const {t} = useTranslation();
  const {params} = useRoute<RouteProp<TabRoutes, 'Photos'>>();
  const {relative, selectRelative} = useSelectedRelative();
  const hasMediaStore = useHasMediaStore();

  // A notification names the relative whose photo is new.
  useEffect(() => {
    if (params?.residentId) {
      selectRelative(params.residentId);
    }
  }, [params, selectRelative]);

  if (!hasMediaStore || !relative) {
    return (
      <ScrollScreen title={t('tabs.Photos')}>
        {hasMediaStore ? <RelativeSwitch /> : <MediaStoreNotice />}
      </ScrollScreen>
    );
  }
  return (
    <Screen title={t('tabs.Photos')}>
      <FamilyAlbum residentId={relative.id} />
    </Screen>
  );
};
