import type {PeriodLength} from '../../../domain/reports/period';
import type {Language} from '../../../domain/text/language';
import type {LocalDate} from '../../../domain/time/localDate';
import type {LocalMonth} from '../../../domain/time/localMonth';

/** The documents on the Reports screen, in order. */
export const REPORT_KINDS = [
  'clinicalReport',
  'medicationChart',
  'transferSheet',
  'register',
] as const;

export type ReportKind = (typeof REPORT_KINDS)[number];

export type DocumentKind = ReportKind | 'invoice';

/** The kind's call takes the fields that it needs and ignores the others. */
export type DocumentRequest = {
  kind: DocumentKind;
  /** Defaults to the app's language. */
  language?: Language;
  residentId?: string;
  period?: PeriodLength;
  startDate?: LocalDate;
  month?: LocalMonth;
  invoiceId?: string;
  /** What the document is about, such as a resident's name. It goes into the file name. */
  subject?: string;
};
