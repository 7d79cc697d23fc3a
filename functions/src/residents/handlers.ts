import {saveResident} from './saveResident';

export const RESIDENT_HANDLERS = [saveResident];
