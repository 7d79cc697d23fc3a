import type {ComponentType} from 'react';

import type {Role} from '../../../domain/access/rights';
import {useMember} from '../../features/session/useSession';
import {DashboardScreen} from './DashboardScreen';
import {DoctorHomeScreen} from './DoctorHomeScreen';
import {FamilyHomeScreen} from './FamilyHomeScreen';
import {GeneralHomeScreen} from './GeneralHomeScreen';
import {ShiftHomeScreen} from './ShiftHomeScreen';

const HOME_BY_ROLE: Record<Role, ComponentType> = {
  admin: DashboardScreen,
  doctor: DoctorHomeScreen,
  nurse: ShiftHomeScreen,
  care: ShiftHomeScreen,
  general: GeneralHomeScreen,
  family: FamilyHomeScreen,
};

export const HomeScreen = () => {
  const RoleHome = HOME_BY_ROLE[useMember().role];
  return <RoleHome />;
};
