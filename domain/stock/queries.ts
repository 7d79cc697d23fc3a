import type {PrescriptionScope} from '../prescriptions/prescription';
import type {FacilityScope, Query, ResidentScope} from '../store/query';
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

/** Everything before `to`, oldest first, from which a period's opening balance follows. */
export const queryResidentStockEntries = ({
  facilityId,
  residentId,
  to,
}: ResidentScope & {to: Date}): Query<StockEntry> => ({
  collection: STOCK_ENTRIES,
  filters: [
    ['facilityId', '==', facilityId],
    ['residentId', '==', residentId],
    ['at', '<', to],
  ],
  orderBy: [['at', 'asc']],
});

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

export const queryStockEntriesSince = ({
  facilityId,
  since,
}: FacilityScope & {since: Date}): Query<StockEntry> => ({
  collection: STOCK_ENTRIES,
  filters: [
    ['facilityId', '==', facilityId],
    ['at', '>=', since],
  ],
});

export const queryPositiveBalances = ({facilityId}: FacilityScope): Query<StockBalance> => ({
  collection: STOCK_BALANCES,
  filters: [
    ['facilityId', '==', facilityId],
    ['balance', '>', 0],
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
