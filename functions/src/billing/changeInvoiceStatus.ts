import {BILLING_SETTINGS} from '../../../domain/billing/billingSettings';
import {
  applyStatusChange,
  BILLING_SUMMARIES,
  buildEmptySummary,
} from '../../../domain/billing/billingSummary';
import {
  canChangeStatus,
  formatInvoiceNumber,
  type Invoice,
  INVOICES,
  type InvoiceStatus,
} from '../../../domain/billing/invoice';
import {Refusal} from '../../../domain/calls/refusal';
import {getLocalDate} from '../../../domain/time/zone';
import type {MemberContext} from '../calls/handler';
import {incrementCounter} from '../store/counters';
import {notifyInvoice} from './notifyInvoice';

/** The counter is committed together with the invoice, so numbers have no gaps or duplicates. */
const assignNumber = async (
  {changes, facility, now}: MemberContext,
  draft: Invoice,
): Promise<Invoice> => {
  const issuedOn = getLocalDate(now, facility.timezone);
  const year = issuedOn.slice(0, 4);
  const [sequenceNumber, settings] = await Promise.all([
    incrementCounter(changes, `${facility.id}_invoices_${year}`),
    changes.get(BILLING_SETTINGS, facility.id),
  ]);
  return {
    ...draft,
    number: formatInvoiceNumber(year, sequenceNumber),
    issuedOn,
    issuer: settings && {
      name: facility.name,
      address: settings.address,
      taxNumber: settings.taxNumber,
    },
  };
};

/** Stages the invoice and the facility's summary. Repeating a change does nothing. */
export const changeInvoiceStatus = async (
  context: MemberContext,
  invoice: Invoice,
  status: InvoiceStatus,
): Promise<void> => {
  const {changes, facility, member, now} = context;
  if (invoice.status === status) {
    return;
  }
  if (!canChangeStatus(invoice.status, status)) {
    throw new Refusal('failed-precondition', 'invoiceStatusChange');
  }
  const isDraft = invoice.status === 'draft';
  if (isDraft && status === 'void') {
    changes.remove(INVOICES, invoice.id);
    return;
  }

  const [summary, numbered] = await Promise.all([
    changes.get(BILLING_SUMMARIES, facility.id),
    isDraft ? assignNumber(context, invoice) : invoice,
  ]);
  changes.save(INVOICES, {
    ...numbered,
    status,
    history: [...invoice.history, {status, at: now, memberName: member.displayName}],
  });
  changes.save(
    BILLING_SUMMARIES,
    applyStatusChange(summary ?? buildEmptySummary(facility.id), invoice, status),
  );
  if (isDraft) {
    context.runAfterCommit(() => notifyInvoice(context.dependencies, invoice));
  }
};
