import {FACILITY_ID, RESIDENT_ID} from '../support/personas';

const describeInvoice = (status, readers) => ({
  collection: 'invoices',
  variant: status,
  build: () => ({
    path: `invoices/${status}`,
    data: {facilityId: FACILITY_ID, residentId: RESIDENT_ID, status},
  }),
  asNonOwner: {read: readers},
});

const describeFacilityDocument = collection => ({
  collection,
  build: () => ({path: `${collection}/${FACILITY_ID}`, data: {facilityId: FACILITY_ID}}),
  asNonOwner: {read: ['admin']},
});

export const BILLING_EXPECTATIONS = [
  describeInvoice('draft', ['admin']),
  describeInvoice('issued', ['admin', 'family']),
  describeInvoice('paid', ['admin', 'family']),
  describeFacilityDocument('billingSettings'),
  describeFacilityDocument('billingSummaries'),
];
