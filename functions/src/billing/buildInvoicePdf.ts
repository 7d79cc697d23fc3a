import {hasRight} from '../../../domain/access/rights';
import {BILLING_SETTINGS} from '../../../domain/billing/billingSettings';
import {buildInvoicePdfCall} from '../../../domain/billing/calls';
import {getInvoiceLabel, type Invoice, INVOICES} from '../../../domain/billing/invoice';
import {Refusal} from '../../../domain/calls/refusal';
import type {Member} from '../../../domain/members/member';
import {handleMemberCall} from '../calls/handler';
import {createPdf} from '../reports/createPdf';
import {requireDocument} from '../store/operation';
import {addInvoice} from './addInvoice';

const canReadInvoice = ({role, residentIds}: Member, invoice: Invoice): boolean =>
  hasRight(role, 'manageInvoices') ||
  (residentIds.includes(invoice.residentId) && invoice.status !== 'draft');

export const buildInvoicePdf = handleMemberCall(
  buildInvoicePdfCall,
  async ({invoiceId, language}, context) => {
    const {changes, facility, member} = context;
    const [invoice, settings] = await Promise.all([
      requireDocument(context, INVOICES, invoiceId),
      changes.get(BILLING_SETTINGS, facility.id),
    ]);
    if (!canReadInvoice(member, invoice)) {
      throw new Refusal('permission-denied', 'notFound');
    }

    const {number} = invoice;
    const {address = '', taxNumber = '', paymentInstructions = ''} = settings ?? {};
    const issuer = invoice.issuer ?? {name: facility.name, address, taxNumber};
    const pdf = createPdf(context, language, {
      homeName: issuer.name,
      getTitle: ({terms, interpolate}) =>
        number ? interpolate(terms.billing.invoiceNumber, {number}) : terms.billing.invoice,
    });
    addInvoice(pdf, invoice, {issuer, paymentInstructions});

    context.recordAudit({
      facilityId: facility.id,
      collection: INVOICES.path,
      documentId: invoice.id,
      label: getInvoiceLabel(invoice),
      residentId: invoice.residentId,
      before: null,
      after: {language},
    });
    return {pdfBase64: await pdf.finish()};
  },
);
