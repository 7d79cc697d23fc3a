import type {DetailRoutes} from '../../features/navigation/routes';
import {ANNOUNCEMENT_SCREENS} from './announcementScreens';
import {BILLING_SCREENS} from './billingScreens';
import {MEDIA_SCREENS} from './mediaScreens';
import {MEDICATION_SCREENS} from './medicationScreens';
import {MEMBER_SCREENS} from './memberScreens';
import {MESSAGE_SCREENS} from './messageScreens';
import {OFFICE_SCREENS} from './officeScreens';
import {REPORT_SCREENS} from './reportScreens';
import {RESIDENT_SCREENS} from './residentScreens';
import type {ScreenTable} from './screenTable';

export const DETAIL_SCREENS: ScreenTable<DetailRoutes> = {
  ...ANNOUNCEMENT_SCREENS,
  ...REPORT_SCREENS,
  ...BILLING_SCREENS,
  ...MEDIA_SCREENS,
  ...MEDICATION_SCREENS,
  ...MEMBER_SCREENS,
  ...MESSAGE_SCREENS,
  ...OFFICE_SCREENS,
  ...RESIDENT_SCREENS,
};
