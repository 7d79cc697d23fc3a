import {ACCOUNT_HANDLERS} from './account/handlers';
import {closeAlert} from './alerts/closeAlert';
import {ANNOUNCEMENT_HANDLERS} from './announcements/handlers';
import {BILLING_HANDLERS} from './billing/handlers';
import type {Handler} from './calls/handler';
import {submitEntries} from './entries/submitEntries';
import {FACILITY_HANDLERS} from './facility/handlers';
import {IMPORT_HANDLERS} from './import/handlers';
import {MEDIA_HANDLERS} from './media/handlers';
import {MEMBER_HANDLERS} from './members/handlers';
import {MESSAGE_HANDLERS} from './messages/handlers';
import {PRESCRIPTION_HANDLERS} from './prescriptions/handlers';
import {REPORT_HANDLERS} from './reports/handlers';
import {RESIDENT_HANDLERS} from './residents/handlers';

export const HANDLERS: Handler[] = [
  closeAlert,
  submitEntries,
  ...ACCOUNT_HANDLERS,
  ...ANNOUNCEMENT_HANDLERS,
  ...BILLING_HANDLERS,
  ...FACILITY_HANDLERS,
  ...IMPORT_HANDLERS,
  ...MEDIA_HANDLERS,
  ...MEMBER_HANDLERS,
  ...MESSAGE_HANDLERS,
  ...PRESCRIPTION_HANDLERS,
  ...REPORT_HANDLERS,
  ...RESIDENT_HANDLERS,
];
