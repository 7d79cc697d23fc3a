import {defineCollection} from '../../../domain/store/collection';
import type {ChangeSet} from './changeSet';

const COUNTERS = defineCollection<{id: string; value: number}>('counters');

/**
 * Stages an increment and returns the new value. Two operations that increment one counter
 * conflict, so it also serializes checks that span several documents. Call it before those reads.
 */
export const incrementCounter = async (changes: ChangeSet, counterId: string): Promise<number> => {
  const counter = await changes.get(COUNTERS, counterId);
  const value = (counter?.value ?? 0) + 1;
  changes.save(COUNTERS, {id: counterId, value});
  return value;
};
