import {setSlotTimes} from '../doses/setSlotTimes';
import {createFacility} from './createFacility';

export const FACILITY_HANDLERS = [createFacility, setSlotTimes];
