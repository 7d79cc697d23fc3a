import type {OfficeRoutes} from '../../features/navigation/officeRoutes';
import {ImportResidentsScreen} from '../../screens/import/ImportResidentsScreen';
import type {ScreenTable} from './screenTable';

export const OFFICE_SCREENS: ScreenTable<OfficeRoutes> = {
  ImportResidents: {component: ImportResidentsScreen, path: 'import', right: 'admitResidents'},
};
