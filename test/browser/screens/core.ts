import {clickButton} from '../support/device';

export const CORE_SCREENS = [
  {name: 'signIn', roles: ['visitor'], path: '/'},
  {
    name: 'signUp',
    roles: ['visitor'],
    path: '/',
    prepare: (page, t) => clickButton(page, t('auth:newHome')),
  },
  {
    name: 'resetPassword',
    roles: ['visitor'],
    path: '/',
    prepare: (page, t) => clickButton(page, t('auth:signIn.forgotPassword')),
  },
  {
    name: 'signInLink',
    roles: ['visitor'],
    path: '/',
    prepare: page => page.goto('/?mode=signIn&oobCode=code&apiKey=key'),
  },
  {name: 'waiting', roles: ['newcomer'], path: '/'},
  {
    name: 'createFacility',
    roles: ['newcomer'],
    path: '/',
    prepare: (page, t) => clickButton(page, t('auth:newHome')),
  },
  {name: 'invitation', roles: ['invitee'], path: '/'},
  ...['admin', 'doctor', 'nurse', 'care', 'general', 'family'].map(role => ({
    name: 'home',
    roles: [role],
    path: '/',
  })),
  {name: 'manage', roles: ['admin'], path: '/manage'},
  {name: 'settings', roles: ['family', 'doctor', 'nurse', 'care', 'general'], path: '/me'},
  {name: 'members', roles: ['admin'], path: '/members'},
  {name: 'member', roles: ['admin'], path: home => `/members/${home.members.family.memberId}`},
  {name: 'invite', roles: ['admin'], path: '/invite'},
  {name: 'outbox', roles: ['nurse'], path: '/outbox'},
];
