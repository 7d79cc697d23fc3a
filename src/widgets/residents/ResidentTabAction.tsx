import type {LucideIcon} from 'lucide-react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';

import {hasRight, type Right} from '../../../domain/access/rights';
import type {Resident} from '../../../domain/residents/resident';
import {useHasMediaStore} from '../../features/media/useMediaUrl';
import type {ResidentTab} from '../../features/navigation/residentRoutes';
import {useAppNavigation} from '../../features/navigation/routes';
import {useMember} from '../../features/session/useSession';
import {Button} from '../../shared/ui/Button';

type TabAction = {
  route: 'EditResident' | 'AddVitals' | 'AddNote' | 'AddResult' | 'AddPhoto';
  right: Right;
  icon: LucideIcon;
  isUpload?: boolean;
};

const ACTIONS: Partial<Record<ResidentTab, TabAction>> = {
  profile: {route: 'EditResident', right: 'editResidents', icon: Pencil},
  vitals: {route: 'AddVitals', right: 'logVitals', icon: Plus},
  notes: {route: 'AddNote', right: 'writeNotes', icon: Plus},
  results: {route: 'AddResult', right: 'uploadResults', icon: Plus, isUpload: true},
  photos: {route: 'AddPhoto', right: 'uploadPhotos', icon: Plus, isUpload: true},
};

type ResidentTabActionProps = {resident: Resident; tab: ResidentTab};

/** The main button of a tab, for a member who may use it on an open record. */
export const ResidentTabAction = ({resident, tab}: ResidentTabActionProps) => {
  const {t} = useTranslation('residents');
  const {role} = useMember();
  const navigation = useAppNavigation();
  const hasMediaStore = useHasMediaStore();
  const action = ACTIONS[tab];
  const isAvailable = action !== undefined && (hasMediaStore || !action.isUpload);

  if (!isAvailable || !hasRight(role, action.right) || resident.status !== 'active') {
    return null;
  }
  return (
    <Button
      label={t(`actions.${action.route}`)}
      icon={action.icon}
      onPress={() => navigation.navigate(action.route, {residentId: resident.id})}
    />
  );
};
