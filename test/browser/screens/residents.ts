import {queryNotesOfKind} from '../../../domain/notes/queries';
import {chooseOption, clickButton, clickTab, fillField} from '../support/device';

const CARE_TEAM = ['nurse', 'admin', 'doctor', 'care'];

const buildPath =
  (residentKey, suffix = '') =>
  home =>
    `/residents/${home.residentIds[residentKey]}${suffix}`;

const findCareNotePath = async ({server, facilityId, residentIds: {marcel: residentId}}) => {
  const [note] = await server.list(queryNotesOfKind({facilityId, residentId, kind: 'care'}));
  return `/residents/${residentId}/notes/${note.id}`;
};

export const RESIDENT_SCREENS = [
  {name: 'residents', roles: CARE_TEAM, path: '/residents'},
  {name: 'residents', roles: ['general'], path: '/residents'},
  {
    name: 'formerResidents',
    roles: ['admin'],
    path: '/residents',
    prepare: (page, t) => clickTab(page, t('residents:list.former')),
  },
  {name: 'addResident', roles: ['admin'], path: '/add-resident'},
  {name: 'profile', roles: CARE_TEAM, path: buildPath('fatima')},
  {name: 'editProfile', roles: ['nurse'], path: buildPath('fatima', '/edit')},
  {
    name: 'departure',
    roles: ['admin'],
    path: buildPath('odette'),
    prepare: async (page, t) => {
      await clickButton(page, t('residents:departure.title'));
      await chooseOption(page, t('residents:statuses.deceased'));
    },
  },
  {
    name: 'vitals',
    roles: CARE_TEAM,
    path: '/residents',
    prepare: async (page, t) => {
      await page.getByRole('button', {name: 'Marcel Dubreuil'}).click();
      await clickTab(page, t('residents:tabs.vitals'));
    },
  },
  {name: 'bloodPressure', roles: ['doctor'], path: buildPath('edith', '?tab=vitals&vitalType=bp')},
  {
    name: 'addVitals',
    roles: ['nurse'],
    path: buildPath('marcel', '/add-vitals'),
    prepare: async (page, t) => {
      await fillField(page, t('vitals:types.spo2'), '89');
      await chooseOption(page, t('vitals:oxygenSupplies.air'));
      await fillField(page, t('vitals:types.glucose'), '6.1');
    },
  },
  {
    name: 'strikeReading',
    roles: ['nurse'],
    path: buildPath('marcel', '?tab=vitals'),
    prepare: page => page.getByRole('table').getByRole('button').first().click(),
  },
  {name: 'abnormalVitals', roles: ['admin'], path: '/abnormal-vitals'},
  {name: 'notes', roles: CARE_TEAM, path: buildPath('marcel', '?tab=notes')},
  {name: 'addNote', roles: ['care'], path: buildPath('marcel', '/add-note?topic=meals')},
  {name: 'editNote', roles: ['care'], path: findCareNotePath},
  {name: 'review', roles: ['doctor'], path: '/review'},
];
