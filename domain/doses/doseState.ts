import {sortBy, uniqBy} from 'es-toolkit';

import type {DoseEntry, DoseEvent, HoldCause} from './dose';

const sortEntries = (entries: DoseEntry[]): DoseEntry[] =>
  sortBy(entries, [entry => entry.at.getTime(), 'id']);

/** Lists the entries that are neither corrected, nor retractions, nor superseded server holds. */
export const listEffectiveEntries = (entries: DoseEntry[]): DoseEntry[] => {
  const correctedIds = new Set(entries.map(entry => entry.corrects));
  const uncorrected = entries.filter(entry => entry.state !== 'due' && !correctedIds.has(entry.id));
  const byMembers = uncorrected.filter(entry => entry.memberId !== null);
  return sortEntries(byMembers.length > 0 ? byMembers : uncorrected);
};

export const listGivenEntries = (dose: DoseEvent): DoseEntry[] =>
  listEffectiveEntries(dose.entries).filter(entry => entry.state === 'given');

export const countGivenEntries = (dose: DoseEvent): number => listGivenEntries(dose).length;

/** Returns the entry that sets the dose's state: the earliest given, or else the earliest. */
export const findDecidingEntry = (entries: DoseEntry[]): DoseEntry | undefined => {
  const effective = listEffectiveEntries(entries);
  return effective.find(entry => entry.state === 'given') ?? effective[0];
};

/** Adds entries to a dose. The result does not depend on their order or repetition. */
export const addEntries = (dose: DoseEvent, newEntries: DoseEntry[]): DoseEvent => {
  const entries = sortEntries(uniqBy([...dose.entries, ...newEntries], entry => entry.id));
  if (entries.length === dose.entries.length) {
    return dose;
  }
  const deciding = findDecidingEntry(entries);
  return {
    ...dose,
    entries,
    state: deciding?.state ?? 'due',
    recordedBy: deciding?.memberId ?? null,
    recordedByName: deciding?.memberName ?? null,
    recordedAt: deciding?.at ?? null,
    reason: deciding?.reason ?? null,
  };
};

/** A dose is held once its time passes during an absence, and never in advance. */
export const isHeldByAbsence = (dose: DoseEvent, awaySince: Date | null, now: Date): boolean =>
  awaySince !== null &&
  dose.state === 'due' &&
  dose.scheduledAt >= awaySince &&
  dose.scheduledAt <= now;

export const buildServerHold = (dose: DoseEvent, cause: HoldCause, now: Date): DoseEntry => ({
  id: `${dose.id}_${cause}`,
  state: 'held',
  at: cause === 'away' ? dose.scheduledAt : now,
  receivedAt: now,
  memberId: null,
  memberName: null,
  firstRecordedByName: null,
  reason: cause,
  corrects: null,
  prescriptionVersion: dose.prescriptionVersion,
  flags: [],
});
