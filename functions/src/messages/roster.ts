import {defineCollection} from '../../../domain/store/collection';
import type {ChangeSet} from '../store/changeSet';

/** The staff of every care-team conversation, under the facility's id. */
export type Roster = {id: string; staffIds: string[]; revision: number};

export const ROSTERS = defineCollection<Roster>('careTeamRosters');

/**
 * Stages a new revision of the roster and returns it. Two operations that do so conflict, and the
 * later one runs again. Call it before reading anything that decides who is in a conversation.
 */
export const lockRoster = async (changes: ChangeSet, facilityId: string): Promise<Roster> => {
  const stored = await changes.get(ROSTERS, facilityId);
  const roster = {
    id: facilityId,
    staffIds: stored?.staffIds ?? [],
    revision: (stored?.revision ?? 0) + 1,
  };
  changes.save(ROSTERS, roster);
  return roster;
};
