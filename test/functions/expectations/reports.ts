import {
  buildMedicationChartCall,
  buildReportCall,
  buildTransferSheetCall,
} from '../../../domain/reports/calls';
import {buildRegisterCall} from '../../../domain/stock/calls';
import {MONDAY} from '../../support/time';

const describeReport = (call, input) => ({
  call,
  allowedRoles: ['admin', 'doctor', 'nurse'],
  buildInput: ({residentId}) => ({...input, residentId, language: 'en'}),
});

export const REPORT_EXPECTATIONS = [
  describeReport(buildReportCall, {period: 'day', startDate: MONDAY}),
  describeReport(buildMedicationChartCall, {month: '2026-12'}),
  describeReport(buildRegisterCall, {period: 'day', startDate: MONDAY}),
  describeReport(buildTransferSheetCall, {}),
];
