import type {ReportRoutes} from '../../features/navigation/reportRoutes';
import {DocumentScreen} from '../../screens/reports/DocumentScreen';
import {ReportsScreen} from '../../screens/reports/ReportsScreen';
import type {ScreenTable} from './screenTable';

export const REPORT_SCREENS: ScreenTable<ReportRoutes> = {
  Reports: {component: ReportsScreen, path: 'reports', right: 'buildReports'},
  // The document's own call checks the right to it.
  Document: {component: DocumentScreen, path: 'documents/:kind', right: 'useApp'},
};
