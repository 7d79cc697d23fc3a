import {maxBy, sortBy} from 'es-toolkit';

import {shareIngredient} from '../medicines/lookup';
import {
  MAX_PRN_INTERVAL_HOURS,
  type Prescription,
  type PrnLimits,
} from '../prescriptions/prescription';
import {addMilliseconds, DAY_MS, getElapsedMs, HOUR_MS} from '../time/duration';
import {addDays, listDates, type LocalDate} from '../time/localDate';
import type {PrnEntry} from './prnEntry';

const EFFECT_QUESTION_AFTER_MS = HOUR_MS;
const EFFECT_QUESTION_UNTIL_MS = DAY_MS;
const HISTORY_DAYS = MAX_PRN_INTERVAL_HOURS / 24;

export type PrnBlock = {limit: 'interval' | 'maximum'; nextAllowedAt: Date};

export type PrnStatus = {lastGivenAt: Date | null; countIn24Hours: number; block: PrnBlock | null};

type TimedEntry = Pick<PrnEntry, 'at' | 'retractedAt'>;

/** Other orders of the same ingredient count too, so that a replacement order resets nothing. */
export const selectCountedEntries = (order: Prescription, entries: PrnEntry[]): PrnEntry[] =>
  entries.filter(
    entry =>
      entry.prescriptionId === order.id ||
      (entry.residentId === order.residentId && shareIngredient(entry.drug, order.drug)),
  );

/** Applies an order's limits to a dose at `at`, given the earlier entries that count toward them. */
export const getPrnStatus = (
  {minIntervalHours, maxPerDay}: PrnLimits,
  entries: TimedEntry[],
  at: Date,
): PrnStatus => {
  const given = entries.filter(entry => entry.retractedAt === null);
  const times = sortBy(given, [entry => entry.at.getTime()]).map(entry => entry.at);
  const lastGivenAt = times.at(-1) ?? null;
  // The maximum is no longer reached once this dose is 24 hours old.
  const oldestCountedAt = maxPerDay === null ? undefined : times.at(-maxPerDay);

  const blocks: PrnBlock[] = [];
  if (lastGivenAt && minIntervalHours !== null) {
    blocks.push({
      limit: 'interval',
      nextAllowedAt: addMilliseconds(lastGivenAt, minIntervalHours * HOUR_MS),
    });
  }
  if (oldestCountedAt) {
    blocks.push({limit: 'maximum', nextAllowedAt: addMilliseconds(oldestCountedAt, DAY_MS)});
  }
  const activeBlocks = blocks.filter(block => block.nextAllowedAt > at);

  return {
    lastGivenAt,
    countIn24Hours: times.filter(time => getElapsedMs(time, at) < DAY_MS).length,
    block: maxBy(activeBlocks, block => block.nextAllowedAt.getTime()) ?? null,
  };
};

/** Lists the entries that broke a limit. A late entry can make a later one break it. */
export const listLimitBreaches = <Entry extends TimedEntry>(
  limits: PrnLimits,
  entries: Entry[],
): Entry[] => {
  const ordered = sortBy(entries, [entry => entry.at.getTime()]);
  return ordered.filter(
    (entry, index) =>
      entry.retractedAt === null && getPrnStatus(limits, ordered.slice(0, index), entry.at).block,
  );
};

export const isEffectQuestionDue = (entry: PrnEntry, now: Date): boolean => {
  const ageMs = getElapsedMs(entry.at, now);
  return (
    entry.effect === null &&
    entry.retractedAt === null &&
    ageMs >= EFFECT_QUESTION_AFTER_MS &&
    ageMs < EFFECT_QUESTION_UNTIL_MS
  );
};

/** The dates whose entries can affect a limit today. */
export const listPrnHistoryDates = (today: LocalDate): LocalDate[] =>
  listDates(addDays(today, -HISTORY_DAYS), HISTORY_DAYS + 1);
