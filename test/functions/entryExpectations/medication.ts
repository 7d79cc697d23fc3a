import {MONDAY} from '../../support/time';

export const MEDICATION_ENTRY_EXPECTATIONS = [
  {
    kind: 'dose',
    allowedRoles: ['doctor', 'nurse'],
    buildEntry: async home => {
      const prescriptionId = await home.prescribe({residentId: await home.addResident()});
      return {doseEventId: `${prescriptionId}_${MONDAY}_morning`, state: 'given'};
    },
  },
];
