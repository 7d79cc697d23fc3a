import {saveInvoiceCall} from '../../domain/billing/calls';

export const INVOICE = {
  dueDate: '2027-01-25',
  lines: [
    {label: 'Accommodation', qty: 31, unitPrice: 7845},
    {label: 'Personal care', qty: 31, unitPrice: 613},
  ],
};

/** Saves a draft for the home's resident, unless `overrides` says otherwise. Returns its id. */
export const createInvoice = async ({server, admin, residentId}, overrides = {}) =>
  (await server.call(admin, saveInvoiceCall, {...INVOICE, residentId, ...overrides})).invoiceId;
