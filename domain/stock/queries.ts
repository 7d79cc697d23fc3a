import type {PrescriptionScope} from '../prescriptions/prescription';
import type {FacilityScope, Query} from '../store/query';
import {STOCK_BALANCES, STOCK_ENTRIES, type StockBalance, type StockEntry} from './stock';

export const queryStockEntries = ({
  facilityId,
  prescriptionId,
}: PrescriptionScope): Query<StockEntry> => ({
  collection: STOCK_ENTRIES,
  filters: [
    ['facilityId', '==', facilityId],
    ['prescriptionId', '==', prescriptionId],
  ],
  orderBy: [['at', 'desc']],
});

export const queryStockEntriesAfter = ({
  after,
  ...scope
}: PrescriptionScope & {after: Date}): Query<StockEntry> => {
  const allEntries = queryStockEntries(scope);
  return {...allEntries, filters: [...allEntries.filters, ['at', '>', after]]};
};

/** A query, because an order has no balance document before its first entry. */
export const queryStockBalance = ({
  facilityId,
  prescriptionId,
}: PrescriptionScope): Query<StockBalance> => ({
  collection: STOCK_BALANCES,
  filters: [
    ['facilityId', '==', facilityId],
    ['prescriptionId', '==', prescriptionId],
  ],
});

export const queryUnwitnessedEntries = ({facilityId}: FacilityScope): Query<StockEntry> => ({
  collection: STOCK_ENTRIES,
  filters: [
    ['facilityId', '==', facilityId],
    ['witnessId', '==', null],
  ],
  orderBy: [['at', 'desc']],
});

/** Spans all facilities. Only the scheduled job runs it. */
export const queryOverdueWitnesses = ({now}: {now: Date}): Query<StockEntry> => ({
  collection: STOCK_ENTRIES,
  filters: [['witnessDueAt', '<=', now]],
  orderBy: [['witnessDueAt', 'asc']],
});
