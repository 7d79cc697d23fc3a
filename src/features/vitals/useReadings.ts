import {useMemo} from 'react';

import type {LatestVitals} from '../../../domain/vitals/latestVitals';
import type {VitalType} from '../../../domain/vitals/vitalTypes';
import type {Loadable} from '../../shared/ui/DataView';
import {useStoredLatestVitals, useStoredReadings} from '../api/vitalsApi';
import {useResidentRecords} from '../outbox/useResidentRecords';
import {
  type DisplayedReading,
  mergeQueuedLatestVitals,
  mergeQueuedReadings,
} from './queuedReadings';

/** `readings` includes queued entries, also while `source` has not loaded. */
export const useReadings = (
  residentId: string,
  type: VitalType,
  since: Date,
): {source: Loadable<unknown>; readings: DisplayedReading[]} => {
  const source = useStoredReadings(residentId, type, since);
  const records = useResidentRecords(residentId);
  const readings = useMemo(
    () =>
      mergeQueuedReadings(source.data ?? [], records).filter(
        reading => reading.type === type && reading.takenAt >= since,
      ),
    [source.data, records, type, since],
  );
  return {source, readings};
};

export const useLatestVitals = (
  residentId: string,
): {source: Loadable<unknown>; latestVitals: LatestVitals} => {
  const source = useStoredLatestVitals(residentId);
  const records = useResidentRecords(residentId);
  return {source, latestVitals: mergeQueuedLatestVitals(source.data ?? {}, records)};
};
