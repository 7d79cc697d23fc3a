import {groupBy, partition} from 'es-toolkit';

import {copyInvoicesCall} from '../../../domain/billing/calls';
import {type Invoice, type InvoiceLine, INVOICES} from '../../../domain/billing/invoice';
import {queryMonthInvoices} from '../../../domain/billing/queries';
import {queryActiveResidents} from '../../../domain/residents/queries';
import {addMonths, countDaysInMonth, type LocalMonth} from '../../../domain/time/localMonth';
import {handleMemberCall, type MemberContext} from '../calls/handler';
import {incrementCounter} from '../store/counters';
import {buildDraft} from './buildDraft';

const loadInvoicesByResident = async (
  {changes, facility}: MemberContext,
  month: LocalMonth,
): Promise<Record<string, Invoice[]>> => {
  const invoices = await changes.list(queryMonthInvoices({facilityId: facility.id, month}));
  return groupBy(
    invoices.filter(({status, currency}) => status !== 'void' && currency === facility.currency),
    invoice => invoice.residentId,
  );
};

/** Gives each line that billed every day of its month the day count of `month`. */
const adjustDayCounts = (source: Invoice, month: LocalMonth): InvoiceLine[] =>
  source.lines.map(line =>
    line.qty === countDaysInMonth(source.month) ? {...line, qty: countDaysInMonth(month)} : line,
  );

export const copyInvoices = handleMemberCall(copyInvoicesCall, async (input, context) => {
  const {changes, facility} = context;
  const {month, dueDate, adjustsDayCounts} = input;

  // Two concurrent copies conflict on this counter, and the retry finds the other's drafts.
  await incrementCounter(changes, `${facility.id}_invoiceCopies`);
  const [residents, sourcesByResident, existingByResident] = await Promise.all([
    changes.list(queryActiveResidents({facilityId: facility.id})),
    loadInvoicesByResident(context, addMonths(month, -1)),
    loadInvoicesByResident(context, month),
  ]);
  const [alreadyBilled, remaining] = partition(residents, ({id}) => id in existingByResident);

  const drafts = remaining.flatMap(resident =>
    (sourcesByResident[resident.id] ?? []).map(source => {
      const lines = adjustsDayCounts ? adjustDayCounts(source, month) : source.lines;
      return buildDraft(context, resident, {month, dueDate, lines});
    }),
  );
  drafts.forEach(draft => changes.save(INVOICES, draft));

  const unbilled = remaining.filter(({id}) => !(id in sourcesByResident));
  return {
    draftedCount: drafts.length,
    alreadyBilledNames: alreadyBilled.map(resident => resident.fullName),
    unbilledNames: unbilled.map(resident => resident.fullName),
  };
});
