import type {ResidentRoutes} from '../../features/navigation/residentRoutes';
import {AddResidentScreen} from '../../screens/residents/AddResidentScreen';
import {ResidentScreen} from '../../screens/residents/ResidentScreen';
import type {ScreenTable} from './screenTable';

export const RESIDENT_SCREENS: ScreenTable<ResidentRoutes> = {
  Resident: {component: ResidentScreen, path: 'residents/:residentId', right: 'readClinicalRecord'},
  AddResident: {component: AddResidentScreen, path: 'add-resident', right: 'admitResidents'},
};
