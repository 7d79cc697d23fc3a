import {MAX_AMOUNT} from '../../../domain/billing/calls';
import {calculateTotal, type Invoice, INVOICES} from '../../../domain/billing/invoice';
import {Refusal} from '../../../domain/calls/refusal';
import type {Resident} from '../../../domain/residents/resident';
import type {MemberContext} from '../calls/handler';

export const buildDraft = (
  {changes, facility, member, now}: MemberContext,
  resident: Resident,
  {month, dueDate, lines}: Pick<Invoice, 'month' | 'dueDate' | 'lines'>,
): Invoice => {
  const total = calculateTotal(lines);
  if (total < 0) {
    throw new Refusal('invalid-argument', 'invoiceTotalNegative', {field: 'lines'});
  }
  if (total > MAX_AMOUNT) {
    throw new Refusal('invalid-argument', 'invoiceTotalTooLarge', {field: 'lines'});
  }
  return {
    id: changes.createId(INVOICES),
    facilityId: facility.id,
    residentId: resident.id,
    residentName: resident.fullName,
    number: null,
    month,
    lines,
    total,
    currency: facility.currency,
    dueDate,
    status: 'draft',
    issuedOn: null,
    issuer: null,
    history: [{status: 'draft', at: now, memberName: member.displayName}],
  };
};
