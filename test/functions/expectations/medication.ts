import {savePrescriptionCall, stopPrescriptionCall} from '../../../domain/prescriptions/calls';
import {ORDER} from '../../support/testHome';

export const MEDICATION_EXPECTATIONS = [
  {
    call: savePrescriptionCall,
    allowedRoles: ['doctor'],
    buildInput: async home => ({...ORDER, residentId: await home.addResident()}),
  },
  {
    call: stopPrescriptionCall,
    allowedRoles: ['doctor'],
    buildInput: async home => ({
      prescriptionId: await home.prescribe({residentId: await home.addResident()}),
    }),
  },
];
