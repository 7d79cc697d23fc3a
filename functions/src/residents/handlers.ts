import {setResidentAway} from '../absences/setResidentAway';
import {saveResident} from './saveResident';
import {setResidentStatus} from './setResidentStatus';
import {setSpo2Scale} from './setSpo2Scale';

export const RESIDENT_HANDLERS = [saveResident, setResidentAway, setResidentStatus, setSpo2Scale];
