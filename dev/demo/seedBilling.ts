import {
  copyInvoicesCall,
  issueInvoicesCall,
  saveBillingSettingsCall,
  saveInvoiceCall,
} from '../../domain/billing/calls';
import {getDefaultDueDate} from '../../domain/billing/invoice';
import {queryMonthInvoices} from '../../domain/billing/queries';
import {
  addMonths,
  countDaysInMonth,
  getFirstDate,
  getMonth,
  type LocalMonth,
} from '../../domain/time/localMonth';
import {getInstant, getLocalDate} from '../../domain/time/zone';
import {DEMO_TIMEZONE, type DemoHome} from './demoHome';

const SETTINGS = {
  address: '12 rue des Cèdres\n69005 Lyon',
  taxNumber: 'FR00 123 456 789',
  paymentInstructions:
    'By bank transfer, quoting the invoice number.\nIBAN FR00 0000 0000 0000 0000 0000 000',
};

/** Bills every resident for `month`. Only Marcel's invoice is left unpaid. */
const billMonth = async ({server, members, residentIds}: DemoHome, month: LocalMonth) => {
  const dayCount = countDaysInMonth(month);
  for (const [index, residentId] of Object.values(residentIds).entries()) {
    await server.call(members.admin, saveInvoiceCall, {
      residentId,
      dueDate: getDefaultDueDate(getFirstDate(month)),
      status: residentId === residentIds.marcel ? 'issued' : 'paid',
      lines: [
        {label: 'Accommodation and meals', qty: dayCount, unitPrice: 7845 + (index % 3) * 425},
        {label: 'Personal care', qty: dayCount, unitPrice: 613},
        {label: 'Laundry', qty: 1, unitPrice: 4500},
      ],
    });
  }
};

/** Last month is paid but for one overdue invoice. This month is issued but for two drafts. */
export const seedBilling = async (home: DemoHome): Promise<void> => {
  const {server, members, facilityId, residentIds, now} = home;
  const today = getLocalDate(now, DEMO_TIMEZONE);
  const month = getMonth(today);
  const lastMonth = addMonths(month, -1);

  server.setNow(getInstant(getFirstDate(lastMonth), '09:30', DEMO_TIMEZONE));
  await server.call(members.admin, saveBillingSettingsCall, SETTINGS);
  await billMonth(home, lastMonth);

  server.setNow(now);
  await server.call(members.admin, copyInvoicesCall, {
    month,
    dueDate: getDefaultDueDate(today),
    adjustsDayCounts: true,
  });
  const drafts = await server.list(queryMonthInvoices({facilityId, month}));
  const invoiceIds = drafts
    .filter(draft => ![residentIds.edith, residentIds.giulia].includes(draft.residentId))
    .map(draft => draft.id);
  await server.call(members.admin, issueInvoicesCall, {invoiceIds});
};
