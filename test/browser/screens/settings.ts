import {clickButton} from '../support/device';

const describeSheet = (name, titleKey) => ({
  name,
  roles: ['family'],
  path: '/me',
  prepare: (page, t) => clickButton(page, t(titleKey)),
});

export const SETTINGS_SCREENS = [
  describeSheet('changeName', 'settings:name.title'),
  describeSheet('changePassword', 'settings:password.title'),
  describeSheet('deleteAccount', 'settings:deleteAccount.title'),
];
