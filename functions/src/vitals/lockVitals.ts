import type {EntryContext} from '../entries/entryProcessor';
import {incrementCounter} from '../store/counters';

/**
 * Makes concurrent changes to one resident's vitals conflict, because the latest vitals, the
 * NEWS2 trend and weight loss are derived from queries. Call it before those reads.
 */
export const lockVitals = async ({changes, resident}: EntryContext): Promise<void> => {
  await incrementCounter(changes, `vitals_${resident.id}`);
};
