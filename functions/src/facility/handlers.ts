import {createFacility} from './createFacility';

export const FACILITY_HANDLERS = [createFacility];
