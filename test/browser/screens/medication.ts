import {clickTab} from '../support/device';

export const MEDICATION_SCREENS = [
  {name: 'round', roles: ['nurse', 'doctor'], path: '/round'},
  {
    name: 'doseSheet',
    roles: ['nurse'],
    path: '/round',
    prepare: async (page, t) => {
      await page.getByRole('button', {name: 'Clopidogrel'}).first().click();
      await clickTab(page, t('doses:outcomes.refused'));
    },
  },
  {name: 'lateDoses', roles: ['admin'], path: '/doses/late'},
  {
    name: 'medications',
    roles: ['doctor', 'nurse', 'care', 'admin'],
    path: home => `/residents/${home.residentIds.fatima}?tab=medications`,
  },
];
