import {randomUUID} from 'node:crypto';

import {submitEntriesCall} from '../../domain/entries/calls';
import {savePrescriptionCall} from '../../domain/prescriptions/calls';
import {saveResidentCall} from '../../domain/residents/calls';
import {MONDAY, parseParisTime, TIMEZONE} from './time';

const DISPLAY_NAMES = {
  admin: 'Hélène Marchand',
  doctor: 'Samir Khoury',
  nurse: 'Amina Diallo',
  care: 'Tomás Ferreira',
  general: 'Lucie Perrin',
  family: 'Karim Benaïssa',
};

export const RESIDENT_PROFILE = {
  fullName: 'Fatima Benaïssa',
  birthDate: '1938-03-01',
  room: '12',
  allergiesAsked: true,
};

export const ORDER = {
  drug: 'Amlodipine',
  strength: '5 mg',
  dose: '1 tablet',
  route: 'oral',
  slots: ['morning'],
  startDate: MONDAY,
};

export const createEmail = () => `user-${randomUUID().slice(0, 13)}@test.example`;

const admitResident = async ({server, admin}, profile = {}) =>
  (await server.call(admin, saveResidentCall, {...RESIDENT_PROFILE, ...profile})).residentId;

const createMember = ({server, admin, residentId}, role, details = {}) =>
  server.addMember(admin, {
    role,
    email: createEmail(),
    displayName: DISPLAY_NAMES[role],
    residentIds: [residentId],
    ...details,
  });

/** Adds the functions that set up a test to a home with a resident, an admin and a doctor. */
export const addHomeActions = home => {
  const {server, facilityId, residentId, doctor} = home;
  return {
    ...home,
    addResident: profile => admitResident(home, profile),
    addMember: (role, details) => createMember(home, role, details),

    /** Returns the prescription's id. */
    prescribe: async (order = {}) =>
      (await server.call(doctor, savePrescriptionCall, {...ORDER, residentId, ...order}))
        .prescriptionId,

    /** Submits one entry, timed now unless it says otherwise. Returns its result. */
    submitEntry: async (caller, entry) => {
      const entries = [{clientId: randomUUID(), at: server.getNow(), ...entry}];
      return (await server.call(caller, submitEntriesCall, {entries})).results[0];
    },

    /** Lists the home's documents whose fields equal `fieldValues`. */
    listDocuments: (collection, fieldValues = {}) => {
      const filters = Object.entries({facilityId, ...fieldValues}).map(([field, value]) => [
        field,
        '==',
        value,
      ]);
      return server.list({collection, filters});
    },
  };
};

/** Creates a home in Paris with one resident and a member of each role. It is Monday 07:00. */
export const createTestHome = async (server, facilitySettings = {}) => {
  server.setNow(parseParisTime('07:00'));
  const admin = await server.createFacility(createEmail(), {
    name: 'Cedar House',
    displayName: DISPLAY_NAMES.admin,
    timezone: TIMEZONE,
    currency: 'EUR',
    ...facilitySettings,
  });
  const residentId = await admitResident({server, admin});
  const home = {server, facilityId: admin.facilityId, residentId, admin};

  return addHomeActions({
    ...home,
    doctor: await createMember(home, 'doctor'),
    nurse: await createMember(home, 'nurse'),
    care: await createMember(home, 'care'),
    general: await createMember(home, 'general'),
    family: await createMember(home, 'family'),
  });
};
