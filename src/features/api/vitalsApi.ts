import {FAMILY_SUMMARIES} from '../../../domain/family/familySummary';
import {DAY_MS} from '../../../domain/time/duration';
import type {LatestVitals} from '../../../domain/vitals/latestVitals';
import type {News2Score, News2Trend} from '../../../domain/vitals/news2Score';
import {
  queryAbnormalReadings,
  queryNewestScore,
  queryReadingsOfType,
  queryResidentTrend,
} from '../../../domain/vitals/queries';
import type {VitalReading} from '../../../domain/vitals/vitalReading';
import type {VitalType} from '../../../domain/vitals/vitalTypes';
import {useMember} from '../session/useSession';
import {type LiveData, useLiveDocument, useLiveQuery} from './live/useLive';
import {useWindowStart} from './useWindowStart';

export const useStoredLatestVitals = (residentId: string): LiveData<LatestVitals> => {
  const summary = useLiveDocument(FAMILY_SUMMARIES, residentId);
  return {...summary, data: summary.data?.latestVitals};
};

export const useStoredReadings = (
  residentId: string,
  type: VitalType,
  since: Date,
): LiveData<VitalReading[]> => {
  const {facilityId} = useMember();
  return useLiveQuery(queryReadingsOfType({facilityId, residentId, type, since}));
};

/** The facility's abnormal readings of the last 24 hours, newest first. */
export const useAbnormalReadings = (): LiveData<VitalReading[]> => {
  const {facilityId} = useMember();
  const {since, querySince} = useWindowStart(DAY_MS);
  const readings = useLiveQuery(queryAbnormalReadings({facilityId, since: querySince}));
  return {...readings, data: readings.data?.filter(reading => reading.takenAt >= since)};
};

export const useNewestScore = (residentId: string): LiveData<News2Score | null> => {
  const {facilityId} = useMember();
  const scores = useLiveQuery(queryNewestScore({facilityId, residentId}));
  return {...scores, data: scores.data && (scores.data[0] ?? null)};
};

export const useNews2Trend = (residentId: string): LiveData<News2Trend | null> => {
  const {facilityId} = useMember();
  const trends = useLiveQuery(queryResidentTrend({facilityId, residentId}));
  return {...trends, data: trends.data && (trends.data[0] ?? null)};
};
