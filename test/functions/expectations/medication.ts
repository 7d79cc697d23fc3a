import {setResidentAwayCall} from '../../../domain/absences/calls';
import {ALERTS} from '../../../domain/alerts/alert';
import {closeAlertCall} from '../../../domain/alerts/calls';
import {setSlotTimesCall} from '../../../domain/doses/calls';
import {DEFAULT_SLOT_TIMES} from '../../../domain/facility/slots';
import {savePrescriptionCall, stopPrescriptionCall} from '../../../domain/prescriptions/calls';
import {ORDER} from '../../support/testHome';

const buildAlertClosing = async home => {
  const residentId = await home.addResident();
  const prescriptionId = await home.prescribe({residentId, unitsPerDose: 1});
  await home.submitEntry(home.nurse, {
    kind: 'stock',
    prescriptionId,
    movement: 'count',
    quantity: 1,
  });
  const [alert] = await home.listDocuments(ALERTS, {residentId});
  return {alertId: alert.id, note: 'Counted again'};
};

export const MEDICATION_EXPECTATIONS = [
  {
    call: setSlotTimesCall,
    allowedRoles: ['admin'],
    namesNoDocument: true,
    buildInput: () => ({slotTimes: DEFAULT_SLOT_TIMES}),
  },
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
  {
    call: setResidentAwayCall,
    allowedRoles: ['admin', 'doctor', 'nurse'],
    buildInput: async home => ({residentId: await home.addResident(), isAway: true}),
  },
  {call: closeAlertCall, allowedRoles: ['doctor', 'nurse'], buildInput: buildAlertClosing},
];
