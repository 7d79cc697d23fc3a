import {compact} from 'es-toolkit';

import {
  calculateLineTotal,
  getPaymentDate,
  type Invoice,
  type InvoiceIssuer,
} from '../../../domain/billing/invoice';
import {formatMoney, formatQuantity} from '../../../domain/billing/money';
import {getFirstDate} from '../../../domain/time/localMonth';
import {addFigures, addHeading, addNotice, addParagraph} from '../pdf/blocks';
import type {Banner} from '../pdf/pageFrame';
import type {PdfWriter} from '../pdf/pdfWriter';
import {addTable, type Table} from '../pdf/table';
import {COLORS} from '../pdf/theme';
import type {Wording} from '../wording/createWording';

const describeStatus = (wording: Wording, invoice: Invoice): Banner | null => {
  const {terms, timezone, interpolate, formatDate} = wording;
  const notices = terms.pdf.invoice;
  const paymentDate = getPaymentDate(invoice, timezone);
  if (paymentDate) {
    return {text: interpolate(notices.paid, {date: formatDate(paymentDate)}), tone: 'green'};
  }
  if (invoice.status === 'draft') {
    return {text: notices.draft, tone: 'amber'};
  }
  return invoice.status === 'void' ? {text: notices.void, tone: 'red'} : null;
};

const describeIssuer = ({terms, interpolate}: Wording, issuer: InvoiceIssuer): string => {
  const {name, address, taxNumber} = issuer;
  const taxLine = taxNumber && interpolate(terms.pdf.invoice.taxNumber, {taxNumber});
  return compact([name, address, taxLine]).join('\n');
};

const buildLineTable = ({terms, language}: Wording, {lines, total, currency}: Invoice): Table => {
  const {fields} = terms.billing;
  const formatAmount = (amount: number): string => formatMoney(amount, currency, language);
  const lineRows = lines.map(line => ({
    cells: [
      line.label,
      formatQuantity(line.qty, language),
      formatAmount(line.unitPrice),
      formatAmount(calculateLineTotal(line)),
    ],
  }));
  const totalTexts = [fields.total, '', '', formatAmount(total)];
  return {
    variant: 'spacious',
    columns: [
      {heading: fields.label, weight: 44},
      {heading: fields.qty, weight: 12, align: 'end'},
      {heading: fields.unitPrice, weight: 21, align: 'end'},
      {heading: terms.pdf.columns.amount, weight: 23, align: 'end'},
    ],
    rows: [...lineRows, {cells: totalTexts.map(text => ({text, isBold: true, fill: COLORS.page}))}],
  };
};

export const addInvoice = (
  pdf: PdfWriter,
  invoice: Invoice,
  {issuer, paymentInstructions}: {issuer: InvoiceIssuer; paymentInstructions: string},
): void => {
  const {wording} = pdf;
  const {terms, language, formatDate} = wording;
  const {fields} = terms.billing;
  const {issuedOn, dueDate, total, currency, status} = invoice;
  const period = formatDate(getFirstDate(invoice.month), 'monthYear');
  const notice = describeStatus(wording, invoice);

  pdf.addSection({subject: invoice.residentName, period}, () => {
    if (notice) {
      addNotice(pdf, notice);
    }
    addParagraph(pdf, describeIssuer(wording, issuer));
    addFigures(pdf, [
      {label: fields.issuedOn, value: issuedOn ? formatDate(issuedOn) : '–', tone: 'violet'},
      {label: fields.dueDate, value: formatDate(dueDate), tone: 'violet'},
      {label: fields.total, value: formatMoney(total, currency, language), tone: 'blue'},
    ]);
    addTable(pdf, buildLineTable(wording, invoice));
    if (paymentInstructions && (status === 'draft' || status === 'issued')) {
      addHeading(pdf, fields.paymentInstructions);
      addParagraph(pdf, paymentInstructions);
    }
  });
};
