import type {DetailRoutes} from '../../features/navigation/routes';
import {MEDICATION_SCREENS} from './medicationScreens';
import {MEMBER_SCREENS} from './memberScreens';
import {RESIDENT_SCREENS} from './residentScreens';
import type {ScreenTable} from './screenTable';

export const DETAIL_SCREENS: ScreenTable<DetailRoutes> = {
  ...MEDICATION_SCREENS,
  ...MEMBER_SCREENS,
  ...RESIDENT_SCREENS,
};
