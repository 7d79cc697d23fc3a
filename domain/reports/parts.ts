import {range} from 'es-toolkit';

import type {Resident} from '../residents/resident';

export const MAX_LINES_PER_PART = 80_000;

type SortableResident = Pick<Resident, 'id' | 'sortName'>;

export const getSortKey = ({id, sortName}: SortableResident): string => `${sortName}  ${id}`;

/**
 * Splits `residents` evenly into as few parts as `lineCount` allows. Returns the sort key at
 * which each part after the first begins.
 */
export const planPartBoundaries = (residents: SortableResident[], lineCount: number): string[] => {
  const keys = residents.map(getSortKey).sort();
  const partCount = Math.min(Math.ceil(lineCount / MAX_LINES_PER_PART), keys.length);
  return range(1, Math.max(partCount, 1)).flatMap(
    index => keys[Math.floor((index * keys.length) / partCount)] ?? [],
  );
};

/** Parts are ranges of keys, so an admission between two calls moves nobody to another part. */
export const getPartNumber = (resident: SortableResident, boundaries: string[]): number =>
  1 + boundaries.filter(boundary => boundary <= getSortKey(resident)).length;
