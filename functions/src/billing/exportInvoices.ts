import Papa from 'papaparse';

import {exportInvoicesCall} from '../../../domain/billing/calls';
import {
  getInvoiceDisplayStatus,
  getPaymentDate,
  type Invoice,
} from '../../../domain/billing/invoice';
import {formatPlainAmount} from '../../../domain/billing/money';
import {queryInvoicesIssuedBetween} from '../../../domain/billing/queries';
import {Refusal} from '../../../domain/calls/refusal';
import type {LocalDate} from '../../../domain/time/localDate';
import {getLocalDate} from '../../../domain/time/zone';
import {handleMemberCall} from '../calls/handler';
import {recordExport} from '../reports/recordExport';
import {countDocuments, readAll} from '../store/reads';
import {createWording, type Wording} from '../wording/createWording';

const MAX_ROW_COUNT = 20_000;

/** The keys are the column headings. */
const buildRow = ({terms, language, timezone}: Wording, invoice: Invoice, today: LocalDate) => {
  const {fields, statuses} = terms.billing;
  return {
    [fields.number]: invoice.number,
    [fields.issuedOn]: invoice.issuedOn,
    [fields.resident]: invoice.residentName,
    [fields.month]: invoice.month,
    [fields.dueDate]: invoice.dueDate,
    [fields.status]: statuses[getInvoiceDisplayStatus(invoice, today)],
    [terms.pdf.columns.paymentDate]: getPaymentDate(invoice, timezone),
    [fields.total]: formatPlainAmount(invoice.total, invoice.currency, language),
    [terms.pdf.columns.currency]: invoice.currency,
  };
};

export const exportInvoices = handleMemberCall(exportInvoicesCall, async (input, context) => {
  const {fromDate, toDate, language} = input;
  const {facility, now} = context;
  const {firestore} = context.dependencies;
  const query = queryInvoicesIssuedBetween({facilityId: facility.id, fromDate, toDate});
  const rowCount = await countDocuments(firestore, query);
  if (rowCount === 0) {
    throw new Refusal('failed-precondition', 'noInvoicesToExport');
  }
  if (rowCount > MAX_ROW_COUNT) {
    throw new Refusal('failed-precondition', 'tooManyInvoicesToExport');
  }

  const wording = createWording(language, facility.timezone);
  const today = getLocalDate(now, facility.timezone);
  const rows = (await readAll(firestore, query)).map(invoice => buildRow(wording, invoice, today));
  // Excel needs the byte order mark to read UTF-8, and in French it splits columns at semicolons.
  const csv = Papa.unparse(rows, {
    delimiter: language === 'fr' ? ';' : ',',
    escapeFormulae: /^[=+\-@\t\r]/,
  });

  recordExport(context, null, {startDate: fromDate, endDate: toDate, language});
  return {csvBase64: Buffer.from(Papa.BYTE_ORDER_MARK + csv).toString('base64')};
});
