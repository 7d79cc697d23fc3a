import type {Prescription} from '../../../domain/prescriptions/prescription';
import type {PrnEntry} from '../../../domain/prn/prnEntry';
import {getPrnStatus, type PrnStatus, selectCountedEntries} from '../../../domain/prn/prnLimits';
import {useNow} from '../../shared/hooks/useNow';
import {usePrnEntriesWithQueue} from './queuedPrnEntries';

/** `status` is undefined while the recent doses are unknown. */
type PrnUsage = {entries: PrnEntry[]; status: PrnStatus | undefined};

export const usePrnUsage = (order: Prescription): PrnUsage => {
  const now = useNow();
  const recentEntries = usePrnEntriesWithQueue().data;
  const entries = selectCountedEntries(order, recentEntries ?? []);
  return {entries, status: recentEntries && getPrnStatus(order, entries, now)};
};
