import {chunk, memoize, Mutex, uniq} from 'es-toolkit';

import {issueInvoicesCall, setInvoiceStatusCall} from '../../../domain/billing/calls';
import {INVOICES} from '../../../domain/billing/invoice';
import {handleMemberCall, type MemberContext} from '../calls/handler';
import {requireDocument} from '../store/operation';
import {changeInvoiceStatus} from './changeInvoiceStatus';

const INVOICES_PER_COMMIT = 100;

const getFacilityMutex = memoize<(facilityId: string) => Mutex>(() => new Mutex());

/**
 * Every status change writes the facility's summary. Queuing an instance's commits keeps a burst
 * of calls from using up their retries. Correctness does not depend on it.
 */
const commitSerially = async (
  context: MemberContext,
  body: (context: MemberContext) => Promise<void>,
): Promise<void> => {
  const mutex = getFacilityMutex(context.facility.id);
  await mutex.acquire();
  try {
    await context.runSeparately(body);
  } finally {
    mutex.release();
  }
};

export const setInvoiceStatus = handleMemberCall(setInvoiceStatusCall, async (input, context) => {
  await commitSerially(context, async commitContext => {
    const invoice = await requireDocument(commitContext, INVOICES, input.invoiceId);
    await changeInvoiceStatus(commitContext, invoice, input.status);
  });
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
    await commitSerially(context, commitContext => issueDrafts(commitContext, invoiceIds));
  }
  return {};
});
