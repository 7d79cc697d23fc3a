import {saveResidentCall} from '../../../domain/residents/calls';
import {RESIDENT_PROFILE} from '../../support/testHome';

export const RESIDENT_EXPECTATIONS = [
  {
    call: saveResidentCall,
    allowedRoles: ['admin'],
    namesNoDocument: true,
    buildInput: () => RESIDENT_PROFILE,
  },
  {
    call: saveResidentCall,
    allowedRoles: ['admin', 'doctor', 'nurse'],
    buildInput: async home => ({
      ...RESIDENT_PROFILE,
      residentId: await home.addResident(),
      revision: 1,
    }),
  },
];
