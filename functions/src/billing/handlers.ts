import {buildInvoicePdf} from './buildInvoicePdf';
import {copyInvoices} from './copyInvoices';
import {exportInvoices} from './exportInvoices';
import {saveBillingSettings} from './saveBillingSettings';
import {saveInvoice} from './saveInvoice';
import {issueInvoices, setInvoiceStatus} from './setInvoiceStatus';

export const BILLING_HANDLERS = [
  saveInvoice,
  setInvoiceStatus,
  issueInvoices,
  copyInvoices,
  saveBillingSettings,
  buildInvoicePdf,
  exportInvoices,
];
