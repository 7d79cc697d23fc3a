import {setResidentAway} from '../absences/setResidentAway';
import {closeAlert} from '../alerts/closeAlert';
import {setSlotTimes} from '../doses/setSlotTimes';
import {savePrescription} from './savePrescription';
import {stopPrescription} from './stopPrescription';

export const PRESCRIPTION_HANDLERS = [
  closeAlert,
  savePrescription,
  setResidentAway,
  setSlotTimes,
  stopPrescription,
];
