import {saveInvoiceCall} from '../../../domain/billing/calls';
import {INVOICES} from '../../../domain/billing/invoice';
import {Refusal} from '../../../domain/calls/refusal';
import {RESIDENTS} from '../../../domain/residents/resident';
import {getMonth} from '../../../domain/time/localMonth';
import {getLocalDate} from '../../../domain/time/zone';
import {handleMemberCall} from '../calls/handler';
import {requireDocument} from '../store/operation';
import {buildDraft} from './buildDraft';
import {changeInvoiceStatus} from './changeInvoiceStatus';

export const saveInvoice = handleMemberCall(saveInvoiceCall, async (input, context) => {
  // The resident's status is not checked: a former resident can get a final invoice.
  const [resident, existing] = await Promise.all([
    requireDocument(context, RESIDENTS, input.residentId),
    input.invoiceId ? requireDocument(context, INVOICES, input.invoiceId) : null,
  ]);
  if (existing && existing.status !== 'draft') {
    throw new Refusal('failed-precondition', 'invoiceIssued');
  }

  const currentMonth = getMonth(getLocalDate(context.now, context.facility.timezone));
  const month = input.month ?? existing?.month ?? currentMonth;
  const draft = {
    ...buildDraft(context, resident, {...input, month}),
    ...(existing && {id: existing.id, history: existing.history}),
  };
  context.changes.save(INVOICES, draft);
  await changeInvoiceStatus(context, draft, input.status);
  return {invoiceId: draft.id};
});
