import Camera from 'lucide-react-native/icons/camera';
import {useTranslation} from 'react-i18next';

import type {Resident} from '../../../domain/residents/resident';
import {useHasMediaStore} from '../../features/media/useMediaUrl';
import {useAppNavigation} from '../../features/navigation/routes';
import {useHasRight} from '../../features/session/useSession';
import {Button} from '../../shared/ui/Button';

type ProfilePhotoButtonProps = {resident: Resident};

export const ProfilePhotoButton = ({resident}: ProfilePhotoButtonProps) => {
  const {t} = useTranslation('photos');
  const navigation = useAppNavigation();
  const hasMediaStore = useHasMediaStore();
  const canEdit = useHasRight('editResidents') && resident.status === 'active';

  if (!hasMediaStore || !canEdit) {
    return null;
  }
  return (
    <Button
      label={resident.photoKey ? t('profile.change') : t('profile.add')}
      icon={Camera}
      variant="secondary"
      onPress={() => navigation.navigate('ProfilePhoto', {residentId: resident.id})}
    />
  );
};
