import type {MedicationRoutes} from '../../features/navigation/medicationRoutes';
import {AlertsScreen} from '../../screens/alerts/AlertsScreen';
import {DoseListScreen} from '../../screens/medication/DoseListScreen';
import {DoseTimesScreen} from '../../screens/medication/DoseTimesScreen';
import {PrnScreen} from '../../screens/medication/PrnScreen';
import {WeekScreen} from '../../screens/medication/WeekScreen';
import {OutboxScreen} from '../../screens/outbox/OutboxScreen';
import {PrescribeScreen} from '../../screens/prescriptions/PrescribeScreen';
import {PrescriptionScreen} from '../../screens/prescriptions/PrescriptionScreen';
import {RegisterScreen} from '../../screens/stock/RegisterScreen';
import type {ScreenTable} from './screenTable';

export const MEDICATION_SCREENS: ScreenTable<MedicationRoutes> = {
  DoseList: {component: DoseListScreen, path: 'doses/:state', right: 'readClinicalRecord'},
  Week: {component: WeekScreen, path: 'week', right: 'readClinicalRecord'},
  Prn: {component: PrnScreen, path: 'as-needed', right: 'recordDoses'},
  Prescribe: {component: PrescribeScreen, path: 'prescribe/:residentId', right: 'prescribe'},
  Prescription: {
    component: PrescriptionScreen,
    path: 'prescriptions/:prescriptionId',
    right: 'readClinicalRecord',
  },
  Register: {
    component: RegisterScreen,
    path: 'register/:prescriptionId',
    right: 'readClinicalRecord',
  },
  DoseTimes: {component: DoseTimesScreen, path: 'dose-times', right: 'manageFacility'},
  Alerts: {component: AlertsScreen, path: 'alerts', right: 'readClinicalRecord'},
  Outbox: {component: OutboxScreen, path: 'outbox', right: 'useApp'},
};
