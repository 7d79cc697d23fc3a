import {buildRegister} from '../stock/buildRegister';
import {buildMedicationChart} from './chart/buildMedicationChart';
import {buildReport} from './clinical/buildReport';
import {buildTransferSheet} from './transfer/buildTransferSheet';

export const REPORT_HANDLERS = [
  buildReport,
  buildRegister,
  buildMedicationChart,
  buildTransferSheet,
];
