import {
  buildInvoicePdfCall,
  copyInvoicesCall,
  exportInvoicesCall,
  issueInvoicesCall,
  saveBillingSettingsCall,
  saveInvoiceCall,
  setInvoiceStatusCall,
} from '../../../domain/billing/calls';
import {createInvoice, INVOICE} from '../../support/invoices';

export const BILLING_EXPECTATIONS = [
  {
    call: saveInvoiceCall,
    allowedRoles: ['admin'],
    buildInput: ({residentId}) => ({...INVOICE, residentId}),
  },
  {
    call: setInvoiceStatusCall,
    allowedRoles: ['admin'],
    buildInput: async home => ({invoiceId: await createInvoice(home), status: 'paid'}),
  },
  {
    call: issueInvoicesCall,
    allowedRoles: ['admin'],
    buildInput: async home => ({invoiceIds: [await createInvoice(home)]}),
  },
  {
    call: buildInvoicePdfCall,
    allowedRoles: ['admin', 'family'],
    buildInput: async home => ({
      invoiceId: await createInvoice(home, {status: 'issued'}),
      language: 'en',
    }),
  },
  {
    call: copyInvoicesCall,
    allowedRoles: ['admin'],
    namesNoDocument: true,
    buildInput: () => ({month: '2027-01', dueDate: INVOICE.dueDate}),
  },
  {
    call: saveBillingSettingsCall,
    allowedRoles: ['admin'],
    namesNoDocument: true,
    buildInput: () => ({address: '12 rue des Cèdres', taxNumber: '', paymentInstructions: ''}),
  },
  {
    call: exportInvoicesCall,
    allowedRoles: ['admin'],
    namesNoDocument: true,
    buildInput: async home => {
      await createInvoice(home, {status: 'issued'});
      return {fromDate: '2027-01-01', toDate: '2027-01-31', language: 'en'};
    },
  },
];
