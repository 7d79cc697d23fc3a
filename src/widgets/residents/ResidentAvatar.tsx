import type {ResidentCard} from '../../../domain/residents/resident';
import {useMediaUrl} from '../../features/media/useMediaUrl';
import {Avatar} from '../../shared/ui/Avatar';

type ResidentAvatarProps = {resident: Pick<ResidentCard, 'fullName' | 'photoKey'>; size?: number};

export const ResidentAvatar = ({resident, size}: ResidentAvatarProps) => {
  const photoUrl = useMediaUrl(resident.photoKey).data;
  // Lists recycle rows. Without the key, a row would show the last resident's face while loading.
  return (
    <Avatar key={resident.photoKey} name={resident.fullName} size={size} photoUrl={photoUrl} />
  );
};
