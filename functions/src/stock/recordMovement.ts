import {sortBy} from 'es-toolkit';

import {isOpen} from '../../../domain/doses/doseTiming';
import {queryPrescriptionDoses} from '../../../domain/doses/queries';
import type {BaseEntry} from '../../../domain/entries/entry';
import {formatMedicineName, type Prescription} from '../../../domain/prescriptions/prescription';
import {queryOrderPrnEntries} from '../../../domain/prn/queries';
import {queryStockEntriesAfter} from '../../../domain/stock/queries';
import {
  applyMovement,
  buildRegisterLines,
  isCountMismatch,
  LOW_STOCK_DAYS,
  roundQuantity,
  STOCK_BALANCES,
  STOCK_ENTRIES,
  type StockEntry,
  WITNESS_TIMEOUT_MS,
} from '../../../domain/stock/stock';
import {addMilliseconds, DAY_MS} from '../../../domain/time/duration';
import {getLocalDate} from '../../../domain/time/zone';
import {raiseAlert} from '../alerts/raiseAlert';
import type {EntryContext} from '../entries/entryProcessor';

type Movement = BaseEntry & Pick<StockEntry, 'movement' | 'quantity'> & {note?: string};

/** Counts the doses of the coming days. A PRN order is assumed to go on as in the past days. */
const countUpcomingDoses = async (
  {changes, facility, now}: EntryContext,
  order: Prescription,
): Promise<number> => {
  const scope = {facilityId: facility.id, prescriptionId: order.id};
  const periodMs = LOW_STOCK_DAYS * DAY_MS;
  if (order.status !== 'active') {
    return 0;
  }
  if (order.prn) {
    const recentEntries = await changes.list(
      queryOrderPrnEntries({...scope, since: addMilliseconds(now, -periodMs)}),
    );
    return Math.max(1, recentEntries.length);
  }
  const doses = await changes.list(
    queryPrescriptionDoses({...scope, fromDate: getLocalDate(now, facility.timezone)}),
  );
  return doses.filter(
    dose => isOpen(dose, now) && dose.scheduledAt <= addMilliseconds(now, periodMs),
  ).length;
};

/**
 * Compares `entry`, if it is a count, and every later count with the balance at its own time.
 * Later counts exist if `entry` has waited in an outbox.
 */
const checkCounts = async (
  context: EntryContext,
  entry: StockEntry,
  currentBalance: number,
): Promise<void> => {
  const {facilityId, prescriptionId, medicineName} = entry;
  const laterEntries = await context.changes.list(
    queryStockEntriesAfter({facilityId, prescriptionId, after: entry.at}),
  );
  const newestFirst = sortBy([...laterEntries, entry], [({at}) => -at.getTime()]);
  for (const count of buildRegisterLines(newestFirst, currentBalance).filter(isCountMismatch)) {
    await raiseAlert(context, context.resident, count.id, {
      kind: 'stockMismatch',
      details: {prescriptionId, medicineName, counted: count.quantity, balance: count.balanceAfter},
    });
  }
};

/** Stages a register line, the new balance and any alert that follows. */
export const recordMovement = async (
  context: EntryContext,
  order: Prescription,
  input: Movement,
): Promise<void> => {
  const {changes, member, now, resident} = context;
  const {facilityId, id: prescriptionId} = order;
  const medicineName = formatMedicineName(order);
  const previous = await changes.get(STOCK_BALANCES, prescriptionId);

  const entry: StockEntry = {
    id: input.clientId,
    facilityId,
    residentId: resident.id,
    residentName: resident.fullName,
    prescriptionId,
    medicineName,
    movement: input.movement,
    quantity: input.quantity,
    note: input.note || null,
    at: input.at,
    receivedAt: now,
    memberId: member.id,
    memberName: member.displayName,
    firstRecordedBy: input.firstRecordedBy ?? null,
    firstRecordedByName: context.firstRecordedByName,
    witnessId: null,
    witnessName: null,
    witnessedAt: null,
    witnessDueAt: addMilliseconds(input.at, WITNESS_TIMEOUT_MS),
  };
  changes.save(STOCK_ENTRIES, entry);

  const balance = applyMovement(previous?.balance ?? 0, entry);
  const isLow = balance < (await countUpcomingDoses(context, order)) * (order.unitsPerDose ?? 0);
  changes.save(STOCK_BALANCES, {id: prescriptionId, facilityId, prescriptionId, balance, isLow});

  if (isLow && !previous?.isLow) {
    await raiseAlert(context, resident, entry.id, {
      kind: 'lowStock',
      details: {prescriptionId, medicineName, balance},
    });
  }
  await checkCounts(context, entry, balance);
};

/**
 * Takes a dose's units out of stock, or returns them if `usedUnits` is negative. A reversal is
 * timed when the correction was made, so that it follows the line that it reverses.
 */
export const recordDoseStock = async (
  context: EntryContext,
  order: Prescription,
  entry: BaseEntry,
  usedUnits: number,
): Promise<void> => {
  if (usedUnits !== 0) {
    await recordMovement(context, order, {
      ...entry,
      movement: usedUnits > 0 ? 'dose' : 'reversal',
      at: usedUnits > 0 ? entry.at : context.occurredAt,
      quantity: roundQuantity(Math.abs(usedUnits)),
    });
  }
};
