import type {OfficeRoutes} from '../../features/navigation/officeRoutes';
import {AuditTrailScreen} from '../../screens/audit/AuditTrailScreen';
import {HandoverScreen} from '../../screens/handover/HandoverScreen';
import {ImportResidentsScreen} from '../../screens/import/ImportResidentsScreen';
import type {ScreenTable} from './screenTable';

export const OFFICE_SCREENS: ScreenTable<OfficeRoutes> = {
  AuditTrail: {component: AuditTrailScreen, path: 'audit', right: 'readAudit'},
  Handover: {component: HandoverScreen, path: 'handover', right: 'readHandover'},
  ImportResidents: {component: ImportResidentsScreen, path: 'import', right: 'admitResidents'},
};
