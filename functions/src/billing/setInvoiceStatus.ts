import {chunk, uniq} from 'es-toolkit';

import {issueInvoicesCall, setInvoiceStatusCall} from '../../../domain/billing/calls';
import {INVOICES} from '../../../domain/billing/invoice';
import {handleMemberCall, type MemberContext} from '../calls/handler';
import {requireDocument} from '../store/operation';
import {changeInvoiceStatus} from './changeInvoiceStatus';

const INVOICES_PER_COMMIT = 100;

export const setInvoiceStatus = handleMemberCall(setInvoiceStatusCall, async (input, context) => {
  const invoice = await requireDocument(context, INVOICES, input.invoiceId);
  await changeInvoiceStatus(context, invoice, input.status);
  return {};
});

const issueDrafts = async (context: MemberContext, invoiceIds: string[]): Promise<void> => {
  const invoices = await Promise.all(invoiceIds.map(id => requireDocument(context, INVOICES, id)));
  for (const draft of invoices.filter(invoice => invoice.status === 'draft')) {
    await changeInvoiceStatus(context, draft, 'issued');
  }
};

export const issueInvoices = handleMemberCall(issueInvoicesCall, async (input, context) => {
  for (const invoiceIds of chunk(uniq(input.invoiceIds), INVOICES_PER_COMMIT)) {
    await context.runSeparately(batchContext => issueDrafts(batchContext, invoiceIds));
  }
  return {};
});
