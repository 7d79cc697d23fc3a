import {getInvoiceCriteria} from '../../../domain/billing/invoiceFilter';
import {queryResidentInvoices} from '../../../domain/billing/queries';
import {MONDAY} from '../../support/time';
import {clickButton} from '../support/device';

const findInvoiceId = async ({server, facilityId, residentIds}, residentKey, status) => {
  const scope = {facilityId, residentId: residentIds[residentKey]};
  const [invoice] = await server.list(
    queryResidentInvoices({...scope, ...getInvoiceCriteria(status, MONDAY)}),
  );
  return invoice.id;
};

export const BILLING_SCREENS = [
  {name: 'billing', roles: ['admin'], path: '/billing'},
  {name: 'billing', roles: ['family'], path: '/billing'},
  {name: 'unpaidInvoices', roles: ['admin'], path: '/billing/unpaid'},
  {
    name: 'invoice',
    roles: ['family', 'admin'],
    path: async home => `/invoices/${await findInvoiceId(home, 'fatima', 'issued')}`,
  },
  {
    name: 'draftInvoice',
    roles: ['admin'],
    path: async home => `/invoices/${await findInvoiceId(home, 'edith', 'draft')}`,
  },
  {name: 'newInvoice', roles: ['admin'], path: '/billing/edit'},
  {name: 'copyInvoices', roles: ['admin'], path: '/billing/copy'},
  {
    name: 'copiedInvoices',
    roles: ['admin'],
    path: '/billing/copy',
    prepare: (page, translate) => clickButton(page, translate('billing:copy.submit')),
  },
  {name: 'exportInvoices', roles: ['admin'], path: '/billing/export'},
  {name: 'billingSettings', roles: ['admin'], path: '/billing/settings'},
];
