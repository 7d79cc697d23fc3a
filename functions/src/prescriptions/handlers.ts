import {savePrescription} from './savePrescription';
import {stopPrescription} from './stopPrescription';

export const PRESCRIPTION_HANDLERS = [savePrescription, stopPrescription];
