import type {ResidentCard} from '../../../domain/residents/resident';
import {Avatar} from '../../shared/ui/Avatar';

type ResidentAvatarProps = {resident: Pick<ResidentCard, 'fullName' | 'photoKey'>; size?: number};

export const ResidentAvatar = ({resident, size}: ResidentAvatarProps) => (
  <Avatar name={resident.fullName} size={size} />
);
