import type {MedicationRoutes} from '../../features/navigation/medicationRoutes';
import {DoseListScreen} from '../../screens/medication/DoseListScreen';
import {OutboxScreen} from '../../screens/outbox/OutboxScreen';
import type {ScreenTable} from './screenTable';

export const MEDICATION_SCREENS: ScreenTable<MedicationRoutes> = {
  DoseList: {component: DoseListScreen, path: 'doses/:state', right: 'readClinicalRecord'},
  Outbox: {component: OutboxScreen, path: 'outbox', right: 'useApp'},
};
