import {sortBy} from 'es-toolkit';

import {ALERTS} from '../../domain/alerts/alert';
import {DOSE_EVENTS} from '../../domain/doses/dose';
import {DOSE_SUMMARIES, summarizeDoses} from '../../domain/doses/doseSummary';
import {stopPrescriptionCall} from '../../domain/prescriptions/calls';
import {createTestHome} from './testHome';
import {setUpTestServer} from './testServer';
import {MONDAY, parseParisTime} from './time';

/**
 * Gives each test a new resident of a shared home, on Monday at 07:00. After each test it checks
 * that the resident's summary equals a recount of their doses.
 */
export const setUpMedicationCase = () => {
  const server = setUpTestServer();
  const state = {home: null, residentId: null};

  const listDocuments = (collection, fieldValues = {}) =>
    state.home.listDocuments(collection, {residentId: state.residentId, ...fieldValues});
  const listDoses = async (fieldValues = {}) =>
    sortBy(await listDocuments(DOSE_EVENTS, fieldValues), ['localDate', 'localTime']);

  beforeAll(async () => {
    state.home = await createTestHome(server);
  });

  beforeEach(async () => {
    server.setNow(parseParisTime('07:00'));
    state.residentId = await state.home.addResident();
  });

  afterEach(async () => {
    const summary = await server.get(DOSE_SUMMARIES, state.residentId);
    expect(summary.days).toEqual(summarizeDoses(await listDoses()));
    // Without a summary, later tests' scheduled jobs skip this resident.
    await server.dependencies.firestore.doc(`${DOSE_SUMMARIES.path}/${state.residentId}`).delete();
  });

  return {
    server,
    state,
    listDocuments,
    listDoses,
    setTime: text => server.setNow(parseParisTime(text)),
    prescribe: (order = {}) => state.home.prescribe({residentId: state.residentId, ...order}),
    stopOrder: prescriptionId =>
      server.call(state.home.doctor, stopPrescriptionCall, {prescriptionId}),
    listDueTimes: async () =>
      (await listDoses({state: 'due'})).map(dose => `${dose.localDate} ${dose.localTime}`),
    listAlertKinds: async () => (await listDocuments(ALERTS)).map(alert => alert.kind).sort(),
    getMondayDose: (prescriptionId, key = 'morning') =>
      server.get(DOSE_EVENTS, `${prescriptionId}_${MONDAY}_${key}`),

    /** Records one of Monday's doses: by default the morning's, given now by the nurse. */
    recordDose: (prescriptionId, {key = 'morning', caller = state.home.nurse, ...entry} = {}) =>
      state.home.submitEntry(caller, {
        kind: 'dose',
        doseEventId: `${prescriptionId}_${MONDAY}_${key}`,
        state: 'given',
        ...entry,
      }),
  };
};
