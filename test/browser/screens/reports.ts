import {readPreviewText} from '../support/documents';

const REPORT_ROLES = ['admin', 'doctor', 'nurse'];

export const REPORT_SCREENS = [
  {name: 'reports', roles: REPORT_ROLES, path: '/reports'},
  {
    name: 'document',
    roles: REPORT_ROLES,
    path: home => `/documents/transferSheet?residentId=${home.residentIds.fatima}`,
    prepare: page => readPreviewText(page),
  },
];
