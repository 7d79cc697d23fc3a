import type {BillingRoutes} from '../../features/navigation/billingRoutes';
import {BillingSettingsScreen} from '../../screens/billing/BillingSettingsScreen';
import {CopyInvoicesScreen} from '../../screens/billing/CopyInvoicesScreen';
import {EditInvoiceScreen} from '../../screens/billing/EditInvoiceScreen';
import {ExportInvoicesScreen} from '../../screens/billing/ExportInvoicesScreen';
import {InvoiceScreen} from '../../screens/billing/InvoiceScreen';
import {UnpaidInvoicesScreen} from '../../screens/billing/UnpaidInvoicesScreen';
import type {ScreenTable} from './screenTable';

const right = 'manageInvoices';

export const BILLING_SCREENS: ScreenTable<BillingRoutes> = {
  Invoice: {component: InvoiceScreen, path: 'invoices/:invoiceId', right: 'readInvoices'},
  UnpaidInvoices: {component: UnpaidInvoicesScreen, path: 'billing/unpaid', right},
  EditInvoice: {component: EditInvoiceScreen, path: 'billing/edit', right},
  CopyInvoices: {component: CopyInvoicesScreen, path: 'billing/copy', right},
  ExportInvoices: {component: ExportInvoicesScreen, path: 'billing/export', right},
  BillingSettings: {component: BillingSettingsScreen, path: 'billing/settings', right},
};
