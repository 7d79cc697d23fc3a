import {queryRecentResults} from '../../../domain/results/queries';
import {
  queryCoursesByEndDate,
  queryCoursesByLastDose,
  queryGivenPrnEntries,
} from '../../../domain/review/queries';
import {buildReviewList, type ResidentReview} from '../../../domain/review/reviewList';
import {
  listCourseReasons,
  listNews2Reasons,
  listPrnReasons,
  listRefusalReasons,
  listResultReasons,
  listVitalReasons,
  REVIEW_WINDOW_DAYS,
} from '../../../domain/review/reviewReasons';
import {addDays} from '../../../domain/time/localDate';
import {getStartOfDay} from '../../../domain/time/zone';
import {queryAbnormalReadings, queryFlaggedTrends} from '../../../domain/vitals/queries';
import {combineSources, type Loadable} from '../../shared/ui/DataView';
import {useFacility, useToday} from '../session/useSession';
import {useDoseSummaries} from './dosesApi';
import {useLiveQuery, useLiveTargets} from './live/useLive';
import {useActiveResidents} from './residentsApi';

/** Who needs a doctor's review. Every query covers a few days, so reads do not grow with history. */
export const useReviewList = (): Loadable<ResidentReview[]> => {
  const {id: facilityId, timezone} = useFacility();
  const today = useToday();
  const since = getStartOfDay(addDays(today, 1 - REVIEW_WINDOW_DAYS), timezone);
  const toDate = addDays(today, REVIEW_WINDOW_DAYS);

  const residents = useActiveResidents();
  const summaries = useDoseSummaries();
  const trends = useLiveQuery(queryFlaggedTrends({facilityId, since}));
  const readings = useLiveQuery(queryAbnormalReadings({facilityId, since}));
  const prnEntries = useLiveQuery(queryGivenPrnEntries({facilityId, since}));
  const results = useLiveQuery(queryRecentResults({facilityId}, since));
  const courses = useLiveTargets([
    queryCoursesByEndDate({facilityId, fromDate: today, toDate}),
    queryCoursesByLastDose({
      facilityId,
      from: getStartOfDay(today, timezone),
      to: getStartOfDay(toDate, timezone),
    }),
  ]);

  const reasons = [
    trends.data && listNews2Reasons(trends.data),
    readings.data && listVitalReasons(readings.data),
    summaries.data && listRefusalReasons(summaries.data, today),
    prnEntries.data && listPrnReasons(prnEntries.data),
    results.data && listResultReasons(results.data),
    courses.data && listCourseReasons(courses.data, today, timezone),
  ];
  const reviews =
    residents.data && reasons.every(list => list !== undefined)
      ? buildReviewList(residents.data, reasons.flat())
      : undefined;
  return combineSources(reviews, [
    residents,
    summaries,
    trends,
    readings,
    prnEntries,
    results,
    courses,
  ]);
};
