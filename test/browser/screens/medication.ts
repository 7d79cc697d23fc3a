import {queryActivePrescriptions} from '../../../domain/prescriptions/queries';
import {clickButton, clickTab, fillField} from '../support/device';

const CARE_TEAM = ['doctor', 'nurse', 'care', 'admin'];

const findOrderId = async ({server, facilityId, residentIds}) => {
  const orders = await server.list(
    queryActivePrescriptions({facilityId, residentId: residentIds.marie}),
  );
  return orders.find(order => order.unitsPerDose !== null).id;
};

const openRow = name => page => page.getByRole('button', {name}).first().click();

const showScheduleStep = async (page, t) => {
  await fillField(page, t('prescriptions:fields.drug'), 'Amoxicillin');
  await fillField(page, t('prescriptions:fields.strength'), '500 mg');
  await fillField(page, t('prescriptions:fields.dose'), '1 capsule');
  await clickButton(page, t('continue'));
  await page.getByRole('checkbox', {name: t('slots.evening')}).click();
};

const showReviewStep = async (page, t) => {
  await showScheduleStep(page, t);
  await clickButton(page, t('continue'));
};

const getPrescribePath = home => `/prescribe/${home.residentIds.fatima}`;

export const MEDICATION_SCREENS = [
  {name: 'round', roles: ['nurse', 'doctor'], path: '/round'},
  {
    name: 'doseSheet',
    roles: ['nurse'],
    path: '/round',
    prepare: async (page, t) => {
      await openRow('Clopidogrel')(page);
      await clickTab(page, t('doses:outcomes.refused'));
    },
  },
  {
    name: 'giveRemaining',
    roles: ['nurse'],
    path: '/round',
    prepare: (page, t) => openRow(t('doses:bulk.label', {count: 2}))(page),
  },
  {name: 'lateDoses', roles: ['admin'], path: '/doses/late'},
  {
    name: 'medications',
    roles: CARE_TEAM,
    path: home => `/residents/${home.residentIds.fatima}?tab=medications`,
  },
  {name: 'week', roles: ['nurse', 'doctor'], path: '/week'},
  {name: 'week', roles: ['care'], path: '/schedule'},
  {name: 'weekCell', roles: ['care'], path: '/schedule', prepare: openRow('Edith')},
  {name: 'asNeeded', roles: ['nurse', 'doctor'], path: '/as-needed'},
  {name: 'asNeededSheet', roles: ['nurse'], path: '/as-needed', prepare: openRow('Paracetamol')},
  {name: 'prescribeMedicine', roles: ['doctor'], path: getPrescribePath},
  {name: 'prescribeSchedule', roles: ['doctor'], path: getPrescribePath, prepare: showScheduleStep},
  {name: 'prescribeReview', roles: ['doctor'], path: getPrescribePath, prepare: showReviewStep},
  {
    name: 'prescription',
    roles: CARE_TEAM,
    path: async home => `/prescriptions/${await findOrderId(home)}`,
  },
  {
    name: 'register',
    roles: ['nurse', 'doctor', 'care', 'admin'],
    path: async home => `/register/${await findOrderId(home)}`,
  },
  {name: 'doseTimes', roles: ['admin'], path: '/dose-times'},
  {name: 'alerts', roles: ['nurse', 'doctor'], path: '/alerts'},
  {name: 'alertSheet', roles: ['nurse'], path: '/alerts', prepare: openRow('Edith')},
];
