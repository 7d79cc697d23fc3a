import {addMilliseconds, floorInstant, HOUR_MS} from '../../../domain/time/duration';
import {useNow} from '../../shared/hooks/useNow';

/**
 * The start of the window that ends now. `querySince` moves only once an hour, so that a listener
 * is not restarted every minute: filter its results by `since`.
 */
export const useWindowStart = (durationMs: number): {since: Date; querySince: Date} => {
  const since = addMilliseconds(useNow(), -durationMs);
  return {since, querySince: floorInstant(since, HOUR_MS)};
};
