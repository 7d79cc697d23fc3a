import type {z} from 'zod';

import {buildInvoicePdfCall} from '../../../domain/billing/calls';
import type {Call} from '../../../domain/calls/call';
import {
  buildMedicationChartCall,
  buildReportCall,
  buildTransferSheetCall,
} from '../../../domain/reports/calls';
import {buildRegisterCall} from '../../../domain/stock/calls';
import type {DocumentKind} from './documentRequest';

export type BuiltDocument = {pdfBase64: string; partBoundaries?: string[]};

type DocumentType = {
  call: Call<z.ZodType<unknown, object>, z.ZodType<BuiltDocument>>;
  isLandscape?: boolean;
  /** Lets the Reports screen offer "All residents". */
  allowsAllResidents?: boolean;
  /** What the Reports screen asks for: `period` and `startDate`, or `month`. */
  timeRange?: 'period' | 'month';
};

export const DOCUMENT_TYPES: Record<DocumentKind, DocumentType> = {
  clinicalReport: {call: buildReportCall, allowsAllResidents: true, timeRange: 'period'},
  medicationChart: {
    call: buildMedicationChartCall,
    isLandscape: true,
    allowsAllResidents: true,
    timeRange: 'month',
  },
  transferSheet: {call: buildTransferSheetCall},
  register: {call: buildRegisterCall, allowsAllResidents: true, timeRange: 'period'},
  invoice: {call: buildInvoicePdfCall},
};
