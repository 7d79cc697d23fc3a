import {
  saveResidentCall,
  setResidentStatusCall,
  setSpo2ScaleCall,
} from '../../../domain/residents/calls';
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
  {
    call: setResidentStatusCall,
    allowedRoles: ['admin', 'doctor', 'nurse'],
    buildInput: async home => ({residentId: await home.addResident(), status: 'discharged'}),
  },
  {
    call: setSpo2ScaleCall,
    allowedRoles: ['doctor'],
    buildInput: ({residentId}) => ({residentId, spo2Scale: 2}),
  },
];
