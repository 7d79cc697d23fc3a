import {MONDAY} from '../../support/time';

const RECORDERS = ['doctor', 'nurse'];

const prescribeForNewResident = async (home, order = {}) =>
  home.prescribe({residentId: await home.addResident(), ...order});

const buildPrnEntry = async home => ({
  prescriptionId: await prescribeForNewResident(home, {prn: true}),
  reason: 'Pain',
});

const buildPrnFollowUp = async (home, role) => {
  const entry = await buildPrnEntry(home);
  const {clientId} = await home.submitEntry(home[role], {kind: 'prn', ...entry});
  return {prescriptionId: entry.prescriptionId, prnEntryId: clientId};
};

const buildDelivery = async home => ({
  prescriptionId: await prescribeForNewResident(home, {unitsPerDose: 1}),
  movement: 'delivery',
  quantity: 28,
});

export const MEDICATION_ENTRY_EXPECTATIONS = [
  {
    kind: 'dose',
    allowedRoles: RECORDERS,
    buildEntry: async home => ({
      doseEventId: `${await prescribeForNewResident(home)}_${MONDAY}_morning`,
      state: 'given',
    }),
  },
  {kind: 'prn', allowedRoles: RECORDERS, buildEntry: buildPrnEntry},
  {
    kind: 'prnEffect',
    allowedRoles: RECORDERS,
    buildEntry: async (home, role) => ({...(await buildPrnFollowUp(home, role)), effect: 'helped'}),
  },
  {kind: 'prnRetraction', allowedRoles: RECORDERS, buildEntry: buildPrnFollowUp},
  {kind: 'stock', allowedRoles: RECORDERS, buildEntry: buildDelivery},
  {
    kind: 'witness',
    allowedRoles: ['doctor', 'nurse', 'care'],
    buildEntry: async (home, role) => {
      const recorder = role === 'nurse' ? home.doctor : home.nurse;
      const {clientId} = await home.submitEntry(recorder, {
        kind: 'stock',
        ...(await buildDelivery(home)),
      });
      return {stockEntryId: clientId};
    },
  },
];
