import {defineCollection, type FacilityDocument} from '../store/collection';

/** What a home prints on its invoices. The document id is the facility id. */
export type BillingSettings = FacilityDocument & {
  address: string;
  taxNumber: string;
  paymentInstructions: string;
};

export const BILLING_SETTINGS = defineCollection<BillingSettings>('billingSettings', {
  fields: ['address', 'taxNumber', 'paymentInstructions'],
  getLabel: () => '',
});
