import {z} from 'zod';

import {defineMemberCall} from '../calls/call';
import {dateField, idField, monthField} from '../calls/fields';
import {LANGUAGES} from '../text/language';
import {PERIOD_LENGTHS} from './period';

const MAX_PART_COUNT = 1000;

/** The options of every call that returns a PDF. */
export const PDF_CALL_OPTIONS = {
  isLongRunning: true,
  rateLimit: {callCount: 200, windowMinutes: 10},
};

export const pdfInput = z.object({language: z.enum(LANGUAGES)});

export const pdfOutput = z.object({pdfBase64: z.string()});

const partBoundariesField = z.array(z.string().max(1000)).max(MAX_PART_COUNT);

/** For one resident, or without `residentId` for all. */
export const residentsPdfInput = pdfInput.extend({
  residentId: idField.optional(),
  /** Counted from 1. */
  part: z.int().min(1).max(MAX_PART_COUNT).default(1),
  /** From an earlier answer. It keeps the parts the same while records are being added. */
  partBoundaries: partBoundariesField.optional(),
});

export const residentsPdfOutput = pdfOutput.extend({
  parts: z.int(),
  partBoundaries: partBoundariesField,
});

export const buildReportCall = defineMemberCall({
  ...PDF_CALL_OPTIONS,
  name: 'buildReport',
  right: 'buildReports',
  input: residentsPdfInput.extend({period: z.enum(PERIOD_LENGTHS), startDate: dateField}),
  output: residentsPdfOutput,
});

export const buildMedicationChartCall = defineMemberCall({
  ...PDF_CALL_OPTIONS,
  name: 'buildMedicationChart',
  right: 'buildReports',
  input: residentsPdfInput.extend({month: monthField}),
  output: residentsPdfOutput,
});

export const buildTransferSheetCall = defineMemberCall({
  ...PDF_CALL_OPTIONS,
  name: 'buildTransferSheet',
  right: 'buildReports',
  input: pdfInput.extend({residentId: idField}),
  output: pdfOutput,
});
