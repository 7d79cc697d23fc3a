import type {LucideIcon} from 'lucide-react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';

import {hasRight, type Right} from '../../../domain/access/rights';
import type {Resident} from '../../../domain/residents/resident';
import type {ResidentTab} from '../../features/navigation/residentRoutes';
import {useAppNavigation} from '../../features/navigation/routes';
import {useMember} from '../../features/session/useSession';
import {Button} from '../../shared/ui/Button';

type TabAction = {route: 'EditResident' | 'AddVitals' | 'AddNote'; right: Right; icon: LucideIcon};

const ACTIONS: Partial<Record<ResidentTab, TabAction>> = {
  profile: {route: 'EditResident', right: 'editResidents', icon: Pencil},
  vitals: {route: 'AddVitals', right: 'logVitals', icon: Plus},
  notes: {route: 'AddNote', right: 'writeNotes', icon: Plus},
};

type ResidentTabActionProps = {resident: Resident; tab: ResidentTab};

/** The main button of a tab, for a member who may use it on an open record. */
export const ResidentTabAction = ({resident, tab}: ResidentTabActionProps) => {
  const {t} = useTranslation('residents');
  const {role} = useMember();
  const navigation = useAppNavigation();
  const action = ACTIONS[tab];

  if (!action || !hasRight(role, action.right) || resident.status !== 'active') {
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
